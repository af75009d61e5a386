const BATCH_INTERVAL_MS = 400;

/**
 * Calls `onBatch(topics)` at once for the first change. Later changes are collected until
 * BATCH_INTERVAL_MS after its promise settles, so a burst never cancels a refetch in progress.
 */
export function createTopicBatcher(onBatch) {
  const pendingTopics = new Set();
  let isBusy = false;

  async function flushTopics() {
    isBusy = pendingTopics.size > 0;
    if (!isBusy) return;
    const topics = [...pendingTopics];
    pendingTopics.clear();
    await onBatch(topics);
    setTimeout(flushTopics, BATCH_INTERVAL_MS);
  }

  return {
    addTopics(topics) {
      for (const topic of topics) pendingTopics.add(topic);
      if (!isBusy) flushTopics();
    },
    cancelBatch: () => pendingTopics.clear(),
  };
}
