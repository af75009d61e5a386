const getCreatedAtMs = ({ createdAt }) => Date.parse(createdAt);

/**
 * Returns listArrivals(notifications, fetchedAtMs), which selects the items that no earlier fetch
 * held, oldest first. The first fetch after `startedAtMs` is only the baseline: its items arrived
 * while the app was closed, when the phone showed their pushes itself.
 */
export function createArrivalDetector(startedAtMs) {
  let newestCreatedAtMs = null;
  return function listArrivals(notifications, fetchedAtMs) {
    if (fetchedAtMs < startedAtMs) return [];
    const thresholdMs = newestCreatedAtMs ?? Infinity;
    newestCreatedAtMs = Math.max(newestCreatedAtMs ?? 0, ...notifications.map(getCreatedAtMs));
    return notifications.filter((item) => getCreatedAtMs(item) > thresholdMs).reverse();
  };
}
