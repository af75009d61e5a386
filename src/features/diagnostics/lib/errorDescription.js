const MAX_FRAME_COUNT = 30;
const ERROR_NAME_PATTERN = /^\w{1,60}$/;
const FRAME_PATTERN = /^\s*at (?:async |new )?(?:([\w.$<>]{1,80}) \()?.*:(\d{1,9}):(\d{1,9})\)?$/;

function listFrames({ stack = "", message }) {
  return stack
    .replace(message, "")
    .split("\n")
    .map((line) => line.match(FRAME_PATTERN))
    .filter(Boolean)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName = "?", line, column]) => `${functionName}:${line}:${column}`);
}

/** Returns { errorName, frames }. The message is omitted, because it can quote record data. */
export function describeError(error) {
  if (!(error instanceof Error)) return { errorName: "NonError", frames: [] };
  return {
    errorName: ERROR_NAME_PATTERN.test(error.name) ? error.name : "Error",
    frames: listFrames(error),
  };
}
