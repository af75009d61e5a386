import { Badge } from "../../../components";
import { useSyncStatus } from "../hooks/useSyncStatus";

export function SyncMenuBadge() {
  const { writes, refusedWrites } = useSyncStatus();
  if (writes.length === 0) return null;
  return <Badge label={writes.length} tone={refusedWrites.length > 0 ? "danger" : "warning"} />;
}
