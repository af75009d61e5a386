/**
 * Returns a function that creates one row, however often a failed attempt is retried. The server
 * ignores the fields of a replayed create, so a retry also sends them with `patchRow(id, fields)`.
 */
export function createRowCreator({ id, postRow, patchRow }) {
  let attemptCount = 0;
  return async function createRow(fields) {
    attemptCount += 1;
    const row = await postRow({ ...fields, id });
    return attemptCount === 1 ? row : patchRow(id, fields);
  };
}
