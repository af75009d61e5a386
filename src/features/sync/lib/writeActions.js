import { getServerNow, MAX_CLOCK_ERROR_MS } from "../../../api/serverClock";
import { selectQueuedWrites } from "../../../redux/writeQueueSlice";
import { listDependentWrites } from "./queuedWrites";

/** Returns the corrected time, or the millisecond after the latest of `earlierTimes`. */
function createWriteTime(...earlierTimes) {
  const minTimesMs = earlierTimes.filter(Boolean).map((time) => Date.parse(time) + 1);
  return new Date(Math.max(getServerNow().getTime(), ...minTimesMs)).toISOString();
}

function enqueueWrite(resource, operation, record, fields, displayFields = {}) {
  return (dispatch, getState, { services, offlineData }) => {
    const { syncState, ...baseRecord } = record;
    const write = {
      writeId: services.crypto.createId(),
      operation,
      resourceName: resource.name,
      recordId: record.id,
      // A write is newer than every version that the user has seen, whatever the clock says.
      updatedAt: createWriteTime(
        record.updatedAt,
        selectQueuedWrites(getState()).at(-1)?.updatedAt,
      ),
      fields,
      displayFields,
      baseRecord,
      title: resource.describeRecord({ ...record, ...fields, ...displayFields }),
      topics: [resource.name, ...resource.linkedTopics],
    };
    // The JSON round trip makes the write identical before and after a restart.
    return offlineData.getQueue().enqueueWrite(JSON.parse(JSON.stringify(write)));
  };
}

/** Returns the last value that `recordWrites` give each field that `refusal` names. */
function getLatestRefusedFields(recordWrites, refusal) {
  const refusedNames = Object.keys(refusal.fields ?? {});
  const entries = recordWrites.flatMap(({ fields }) => Object.entries(fields));
  return Object.fromEntries(entries.filter(([name]) => refusedNames.includes(name)));
}

/** Sends `refusedWrite` and the later writes to its record again, each with `changes`. */
export function retryWrite(refusedWrite, changes = {}) {
  return async (dispatch, getState, { offlineData }) => {
    const queue = offlineData.getQueue();
    const recordWrites = selectQueuedWrites(getState()).filter(
      ({ recordId, sequence }) =>
        recordId === refusedWrite.recordId && sequence >= refusedWrite.sequence,
    );
    // An edit that was queued before the refusal may already hold the correction.
    const correctedFields = {
      ...getLatestRefusedFields(recordWrites, refusedWrite.refusal),
      ...changes,
    };
    // The server clamps this time to its own, so the write replaces the version that outdated it.
    const overridingTime = new Date(getServerNow().getTime() + MAX_CLOCK_ERROR_MS).toISOString();
    const isOutdated = refusedWrite.refusal.code === "stale_write";
    // `refusedWrite` is replaced last, because it holds back the others until they are complete.
    for (const { refusal, ...write } of recordWrites.reverse()) {
      await queue.replaceWrite({
        ...write,
        fields: { ...write.fields, ...correctedFields },
        updatedAt: isOutdated ? overridingTime : write.updatedAt,
      });
    }
    queue.sendWrites();
  };
}

export function createRecord(resource, fields, displayFields) {
  return async (dispatch, getState, { services }) => {
    const record = { id: services.crypto.createId(), createdAt: getServerNow().toISOString() };
    await dispatch(enqueueWrite(resource, "create", record, fields, displayFields));
    return record.id;
  };
}

/** An edit of a record that has a refused write also corrects that write and sends it again. */
export function updateRecord(resource, record, changes, displayFields) {
  return async (dispatch, getState) => {
    const refusedWrite = selectQueuedWrites(getState()).find(
      ({ recordId, refusal }) => recordId === record.id && refusal,
    );
    if (Object.keys(changes).length > 0) {
      await dispatch(enqueueWrite(resource, "update", record, changes, displayFields));
    }
    if (refusedWrite) await dispatch(retryWrite(refusedWrite, changes));
  };
}

/** Discards `discardedWrite` and the writes that need the record that it creates. */
export function discardWrite(discardedWrite) {
  return async (dispatch, getState, { offlineData }) => {
    const queue = offlineData.getQueue();
    const dependentWrites = listDependentWrites(selectQueuedWrites(getState()), discardedWrite);
    for (const write of [discardedWrite, ...dependentWrites].reverse()) {
      await queue.discardWrite(write);
    }
    queue.sendWrites();
  };
}

export function sendWritesNow() {
  return (dispatch, getState, { offlineData }) => offlineData.getQueue().sendWrites();
}
