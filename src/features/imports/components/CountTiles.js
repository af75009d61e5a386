import { Row, StatTile } from "../../../components";
import { formatNumber } from "../../../helpers/format";

export function CountTiles({ job }) {
  return (
    <Row gap="sm">
      <StatTile
        icon="checkmark-circle"
        tone="success"
        value={formatNumber(job.validRowCount)}
        label={job.committedAt ? "Imported" : "Ready"}
      />
      <StatTile
        icon="copy"
        tone="accent"
        value={formatNumber(job.duplicateRowCount)}
        label="Already here"
      />
      <StatTile
        icon="alert-circle"
        tone={job.errorRowCount > 0 ? "danger" : "neutral"}
        value={formatNumber(job.errorRowCount)}
        label="Need a fix"
      />
    </Row>
  );
}
