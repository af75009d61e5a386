import { AppText, Badge, Card, CardTitle, Column, IconTile, Row } from "../../../components";
import { formatDate, formatTime, getDateString } from "../../../helpers/time";
import { useCurrentUser } from "../../session";

/** `activity` is an entry of ACTIVITY_KINDS. Times are in company time, as the period is. */
export function ScoreRecordCard({ record, activity, onPress }) {
  const { timeZone, pointWeights } = useCurrentUser().company;
  const loggedDate = formatDate(getDateString(record.createdAt, timeZone));
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon={activity.icon} tone={activity.tone} />
        <CardTitle title={record.candidateName} subtitle={record.client} subtitleLineCount={2} />
        <Column gap="none">
          <AppText variant="strong" color="success" align="right">
            +{pointWeights[activity.kind]}
          </AppText>
          <AppText variant="secondary">{formatTime(record.countedAt, timeZone)}</AppText>
        </Column>
      </Row>
      {(record.isBackdated || record.isDuplicate) && (
        <Row gap="sm" canWrap>
          {record.isBackdated && (
            <Badge icon="time" tone="warning" label={`Backdated · logged ${loggedDate}`} />
          )}
          {record.isDuplicate && <Badge icon="copy" tone="warning" label="Duplicate" />}
        </Row>
      )}
    </Card>
  );
}
