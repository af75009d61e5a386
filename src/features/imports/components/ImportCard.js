import { AppText, Badge, Card, Column, IconTile, Row } from "../../../components";
import { joinParts } from "../../../helpers/format";
import { formatDate, getDateString } from "../../../helpers/time";
import { formatOutcome, IMPORT_KINDS, IMPORT_STATUSES } from "../lib/importLabels";

export function ImportCard({ job, onPress }) {
  const { icon, tone } = IMPORT_KINDS[job.kind];
  const status = IMPORT_STATUSES[job.status];
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Column gap="none" isFlexible>
          <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
            {job.fileName}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {joinParts(formatDate(getDateString(job.createdAt)), job.userName)}
          </AppText>
        </Column>
        <Badge label={status.label} tone={status.tone} />
      </Row>
      <AppText variant="secondary">{formatOutcome(job)}</AppText>
    </Card>
  );
}
