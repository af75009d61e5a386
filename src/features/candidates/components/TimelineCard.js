import { AppText, Avatar, Card, Column, Divider, IconTile, Row } from "../../../components";
import { formatDateTime } from "../../../helpers/time";
import { useColleagues } from "../../colleagues";
import { describeChanges } from "../lib/timelineText";

export function TimelineCard({ entry }) {
  const { data: colleagues = [] } = useColleagues();
  return (
    <Card>
      <Row>
        {entry.userName ? (
          <Avatar name={entry.userName} />
        ) : (
          <IconTile icon="sync" tone="neutral" />
        )}
        <Column gap="none" isFlexible>
          <AppText variant="strong">{entry.userName ?? "Automatic update"}</AppText>
          <AppText variant="secondary">{formatDateTime(entry.changedAt)}</AppText>
        </Column>
      </Row>
      <Divider />
      {entry.isCreation && <AppText>Added this candidate</AppText>}
      {describeChanges(entry.changes, colleagues).map(({ label, text }) => (
        <AppText key={label}>
          <AppText variant="strong">{label}: </AppText>
          {text}
        </AppText>
      ))}
    </Card>
  );
}
