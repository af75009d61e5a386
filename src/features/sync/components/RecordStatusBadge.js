import { Badge } from "../../../components";

/** Shows the sync state of `record` while it has an unsent write, and otherwise `status`. */
export function RecordStatusBadge({ record, status }) {
  if (record.syncState === "pending") return <Badge icon="sync" tone="warning" label="Pending" />;
  if (record.syncState === "refused") {
    return <Badge icon="alert-circle" tone="danger" label="Not synced" />;
  }
  return <Badge label={status.label} tone={status.tone} />;
}
