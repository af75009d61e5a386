import { focusManager, noop, onlineManager, timeoutManager } from "@tanstack/react-query";

import { ApiError } from "../../../api/ApiError";
import { applyJitter } from "../../../helpers/jitter";
import { iterateSendableWrites } from "./queuedWrites";

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
// Publishing takes time in proportion to the queue and the cached lists, so a drain does it in batches.
const PUBLISH_INTERVAL_MS = 500;

function isRefusal(error) {
  // A 401 concerns the session, and says nothing about the write.
  return error instanceof ApiError && !error.isTransient && error.status !== 401;
}

/**
 * Sends stored writes one at a time, in order. Every change is stored before it takes effect.
 * @param {object} options
 * @param {import("./queuedWrites").QueuedWrite[]} options.storedWrites
 * @param {(write: object) => Promise<object>} options.sendWrite Resolves to the server's record.
 * @param {(results: { write: object, record: object }[]) => Promise<void>} options.onAccept Caches
 *   the records synchronously, and resolves when that cache is stored.
 * @param {(topics: string[]) => void} options.onIdle Receives the topics of the answered writes.
 */
export function createWriteQueue({
  storedWrites,
  writeStorage,
  sendWrite,
  onChange,
  onAccept,
  onIdle,
}) {
  let writes = storedWrites;
  let nextSequence = (writes.at(-1)?.sequence ?? 0) + 1;
  let isStopped = false;
  let activeDrain = null;
  let retryReason = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer;
  let unsubscribeFunctions = [];
  const unpublishedResults = [];
  let publishedAtMs = 0;

  function cacheResults(results) {
    // A stored write outlives the unstored cache. If it remains, its replay changes nothing.
    onAccept(results)
      .then(() => isStopped || writeStorage.removeWrites(results.map(({ write }) => write)))
      .catch(noop);
  }

  function publishState() {
    if (isStopped) return;
    if (unpublishedResults.length > 0) cacheResults(unpublishedResults.splice(0));
    if (writes.length === 0) retryReason = null;
    onChange({ writes, retryReason });
    publishedAtMs = Date.now();
  }

  function setWrites(nextWrites) {
    writes = nextWrites;
    publishState();
  }

  function omitWrite({ sequence }) {
    return writes.filter((write) => write.sequence !== sequence);
  }

  async function replaceWrite(nextWrite) {
    const isSameWrite = (write) => write.sequence === nextWrite.sequence;
    if (isStopped || !writes.some(isSameWrite)) return;
    await writeStorage.saveWrite(nextWrite);
    setWrites(writes.map((write) => (isSameWrite(write) ? nextWrite : write)));
  }

  function acceptWrite(write, record) {
    writes = omitWrite(write);
    unpublishedResults.push({ write, record });
    if (Date.now() - publishedAtMs >= PUBLISH_INTERVAL_MS) publishState();
  }

  /** Rejects when `write` must be sent again. */
  async function deliverWrite(write) {
    try {
      const record = await sendWrite(write);
      retryReason = null;
      acceptWrite(write, record);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { code, message, fields } = error;
      retryReason = null;
      await replaceWrite({ ...write, refusal: { code, message, fields } });
    }
  }

  function scheduleRetry(error) {
    if (isStopped) return;
    retryReason = error.message;
    retryTimer = timeoutManager.setTimeout(sendWrites, applyJitter(retryDelayMs));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function getNextWrite() {
    if (isStopped || !onlineManager.isOnline()) return undefined;
    return iterateSendableWrites(writes).next().value;
  }

  async function drainQueue() {
    const topics = new Set();
    try {
      for (let write = getNextWrite(); write; write = getNextWrite()) {
        await deliverWrite(write);
        retryDelayMs = MIN_RETRY_DELAY_MS;
        for (const topic of write.topics) topics.add(topic);
      }
    } catch (error) {
      scheduleRetry(error);
    }
    activeDrain = null;
    publishState();
    if (topics.size > 0 && !isStopped) onIdle([...topics]);
  }

  /** Resolves when every sendable write is answered or one must be retried. */
  async function sendWrites() {
    timeoutManager.clearTimeout(retryTimer);
    if (getNextWrite()) activeDrain ??= drainQueue();
    await activeDrain;
  }

  function handleAvailabilityChange(isAvailable) {
    if (!isAvailable) return;
    retryDelayMs = MIN_RETRY_DELAY_MS;
    sendWrites();
  }

  return {
    sendWrites,
    replaceWrite,
    /** Resolves when no write is being sent. */
    waitForDrain: async () => activeDrain,

    /** Resolves once `newWrite` is stored. */
    async enqueueWrite(newWrite) {
      if (isStopped) throw new Error("Your session has ended. Sign in again.");
      const write = { ...newWrite, sequence: nextSequence++ };
      await writeStorage.saveWrite(write);
      setWrites([...writes, write]);
      sendWrites();
    },

    async discardWrite(write) {
      await writeStorage.removeWrites([write]);
      setWrites(omitWrite(write));
    },

    startSending() {
      unsubscribeFunctions = [
        onlineManager.subscribe(handleAvailabilityChange),
        focusManager.subscribe(handleAvailabilityChange),
      ];
      publishState();
      sendWrites();
    },

    stopSending() {
      isStopped = true;
      timeoutManager.clearTimeout(retryTimer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    },
  };
}
