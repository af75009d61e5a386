/** Returns 50% to 100% of `delayMs`, so that the retries of all devices spread after an outage. */
export function applyJitter(delayMs) {
  return delayMs * (0.5 + Math.random() / 2);
}
