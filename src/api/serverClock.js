// The Date header has whole seconds, and the server renews it once a second.
export const MAX_CLOCK_ERROR_MS = 2000;

const listeners = new Set();
let offsetMs = null;

/** Returns the current time as a Date, corrected by the server's clock. */
export function getServerNow() {
  return new Date(Date.now() + (offsetMs ?? 0));
}

/**
 * Moves the offset by the least amount that agrees with `dateHeader`, so an accurate device clock
 * stays uncorrected. `sentAtMs` is the device time at which the request started.
 */
export function recordServerDate(dateHeader, sentAtMs) {
  const serverTimeMs = Date.parse(dateHeader);
  if (Number.isNaN(serverTimeMs)) return;
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs + MAX_CLOCK_ERROR_MS - sentAtMs;
  const nextOffsetMs = Math.min(Math.max(offsetMs ?? 0, minOffsetMs), maxOffsetMs);
  if (nextOffsetMs === offsetMs) return;
  offsetMs = nextOffsetMs;
  for (const listener of listeners) listener(offsetMs);
}

/**
 * Uses `storedOffsetMs` until the server has responded, and calls `onChange(offsetMs)` for each
 * measured offset. Returns the unsubscribe function.
 */
export function trackClockOffset(storedOffsetMs, onChange) {
  offsetMs ??= storedOffsetMs;
  if (offsetMs !== storedOffsetMs) onChange(offsetMs);
  listeners.add(onChange);
  return () => listeners.delete(onChange);
}
