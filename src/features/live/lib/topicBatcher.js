const MIN_BATCH_INTERVAL_MS = 400;
const MAX_BATCH_INTERVAL_MS = 4000;

/** Slow refetches lengthen the interval, so that saves do not queue behind them on a busy server. */
function getBatchIntervalMs(refetchDurationMs) {
  return Math.max(MIN_BATCH_INTERVAL_MS, Math.min(2 * refetchDurationMs, MAX_BATCH_INTERVAL_MS));
}

/**
 * Calls `onBatch(topics)` at once for the first change. Later changes are collected until
 * an interval after its promise settles, so a burst never cancels a refetch in progress.
 */
export function createTopicBatcher(onBatch) {
  const pendingTopics = new Set();
  let isBusy = false;

  async function flushTopics() {
    isBusy = pendingTopics.size > 0;
    if (!isBusy) return;
    const topics = [...pendingTopics];
    pendingTopics.clear();
    const startedAt = Date.now();
    await onBatch(topics);
    setTimeout(flushTopics, getBatchIntervalMs(Date.now() - startedAt));
  }

  return {
    addTopics(topics) {
      for (const topic of topics) pendingTopics.add(topic);
      if (!isBusy) flushTopics();
    },
    cancelBatch: () => pendingTopics.clear(),
  };
}
