/**
 * @typedef {object} QueuedWrite
 * @property {number} sequence The position in the queue.
 * @property {string} writeId
 * @property {"create" | "update"} operation
 * @property {string} resourceName
 * @property {string} recordId
 * @property {string} updatedAt
 * @property {object} fields The request body.
 * @property {object} displayFields Values that the server derives. They are shown and never sent.
 * @property {object} baseRecord The record that the write is shown on when it is not cached.
 * @property {string} title
 * @property {string[]} topics
 * @property {{ code: string, message: string, fields?: object }} [refusal]
 */

const GONE_CODES = ["not_found", "id_conflict"];

/** Whether the server refused `write` because its record is deleted or reassigned. */
export function isTargetGone({ refusal }) {
  // With `fields`, the missing row is a related one, such as a submission's requirement.
  return GONE_CODES.includes(refusal?.code) && !refusal.fields;
}

function listReferencedIds(write) {
  return [write.recordId, ...Object.values(write.fields).flat()];
}

/**
 * Yields the writes that may be sent, in order. A refused write holds back later writes to its
 * record, and an unsent create holds back the writes that have its id in a field.
 */
export function* iterateSendableWrites(writes) {
  const blockedIds = new Set();
  const uncreatedIds = new Set();
  for (const write of writes) {
    const isBlocked =
      blockedIds.has(write.recordId) || listReferencedIds(write).some((id) => uncreatedIds.has(id));
    if (write.refusal || isBlocked) {
      blockedIds.add(write.recordId);
      if (write.operation === "create") uncreatedIds.add(write.recordId);
    } else {
      yield write;
    }
  }
}

/** Returns the writes that can never succeed once `discardedWrite` is discarded. */
export function listDependentWrites(writes, discardedWrite) {
  if (discardedWrite.operation !== "create") return [];
  const uncreatedIds = new Set([discardedWrite.recordId]);
  const dependentWrites = [];
  for (const write of writes.filter(({ sequence }) => sequence > discardedWrite.sequence)) {
    if (!listReferencedIds(write).some((id) => uncreatedIds.has(id))) continue;
    dependentWrites.push(write);
    if (write.operation === "create") uncreatedIds.add(write.recordId);
  }
  return dependentWrites;
}

/** Whether one of `ids` is a record that exists only in `writes`. */
export function hasQueuedCreate(writes, ids) {
  return writes.some(({ operation, recordId }) => operation === "create" && ids.includes(recordId));
}

/** Returns the records of `resourceName` that have writes, with those applied over `records`. */
export function buildQueuedRecords(writes, resourceName, records) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const goneIds = new Set(writes.filter(isTargetGone).map((write) => write.recordId));
  const queuedRecordsById = new Map();
  for (const write of writes) {
    if (write.resourceName !== resourceName || goneIds.has(write.recordId)) continue;
    const { recordId, baseRecord, fields, displayFields, updatedAt, refusal } = write;
    const record = queuedRecordsById.get(recordId) ?? recordsById.get(recordId) ?? baseRecord;
    const isOlderThanRecord = Date.parse(updatedAt) < Date.parse(record.updatedAt);
    queuedRecordsById.set(recordId, {
      ...record,
      ...fields,
      ...displayFields,
      updatedAt: isOlderThanRecord ? record.updatedAt : updatedAt,
      syncState: refusal || record.syncState === "refused" ? "refused" : "pending",
    });
  }
  return [...queuedRecordsById.values()];
}
