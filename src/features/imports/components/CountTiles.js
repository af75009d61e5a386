import { Row, StatTile } from "../../../components";

export function CountTiles({ job }) {
  return (
    <Row gap="sm">
      <StatTile
        icon="checkmark-circle"
        tone="success"
        value={job.validRowCount.toLocaleString("en-US")}
        label={job.committedAt ? "Imported" : "Ready"}
      />
      <StatTile
        icon="copy"
        tone="accent"
        value={job.duplicateRowCount.toLocaleString("en-US")}
        label="Already here"
      />
      <StatTile
        icon="alert-circle"
        tone={job.errorRowCount > 0 ? "danger" : "neutral"}
        value={job.errorRowCount.toLocaleString("en-US")}
        label="Need a fix"
      />
    </Row>
  );
}
