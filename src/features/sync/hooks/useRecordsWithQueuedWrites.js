import { buildQueuedRecords } from "../lib/queuedWrites";
import { useQueuedWrites } from "./useQueuedWrites";

/**
 * For the `records` of an aggregate response such as Home. Returns them together with every record
 * of `resource` that has a queued write, with those writes applied, in no particular order.
 * @param {import("./useRecords").Resource} resource
 */
export function useRecordsWithQueuedWrites(resource, records) {
  const writes = useQueuedWrites((write) => write.resourceName === resource.name);
  const queuedRecords = buildQueuedRecords(writes, resource.name, records);
  const queuedIds = new Set(queuedRecords.map(({ id }) => id));
  return [...records.filter(({ id }) => !queuedIds.has(id)), ...queuedRecords];
}
