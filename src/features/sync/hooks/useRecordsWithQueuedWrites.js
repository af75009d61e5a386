import { useSelector } from "react-redux";

import { selectQueuedWrites } from "../../../redux/writeQueueSlice";
import { buildQueuedRecords } from "../lib/queuedWrites";

/**
 * For the `records` of an aggregate response such as Home. Returns them together with every record
 * of `resource` that has a queued write, with those writes applied, in no particular order.
 * @param {import("./useRecords").Resource} resource
 */
export function useRecordsWithQueuedWrites(resource, records) {
  const queuedRecords = buildQueuedRecords(useSelector(selectQueuedWrites), resource.name, records);
  const queuedIds = new Set(queuedRecords.map(({ id }) => id));
  return [...records.filter(({ id }) => !queuedIds.has(id)), ...queuedRecords];
}
