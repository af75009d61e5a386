// The record cache of a resource consists of these queries:
//   [name, "list", filters]   the lists on screen
//   [name, "detail", id]      single records
//   ["prefetch", name, {}]    the unfiltered list, fetched ahead; events do not refetch it

export const getListKey = (resourceName) => [resourceName, "list"];
export const getDetailKey = (resourceName, id) => [resourceName, "detail", id];
export const getPrefetchKey = (resourceName) => ["prefetch", resourceName];
export const isPrefetchQuery = (query) => query.queryKey[0] === "prefetch";

function findLoadedQueries(queryClient, queryKey) {
  const predicate = (query) => query.state.data !== undefined;
  return queryClient.getQueryCache().findAll({ queryKey, predicate });
}

function findLoadedLists(queryClient, resourceName) {
  return [getListKey(resourceName), getPrefetchKey(resourceName)].flatMap((queryKey) =>
    findLoadedQueries(queryClient, queryKey),
  );
}

function getRecords({ state: { data } }) {
  return data.pages ? data.pages.flatMap((page) => page.results) : [data];
}

function isCompleteList({ queryKey, state: { data } }) {
  return Boolean(data.pages) && !data.pages.at(-1).next && Object.keys(queryKey[2]).length === 0;
}

/**
 * Returns the newest version of each record in the queries that were loaded after `loadedAfterMs`.
 * `isComplete` is true when they are all that the server had.
 */
export function readCachedRecords(queryClient, resourceName, loadedAfterMs = 0) {
  const details = findLoadedQueries(queryClient, [resourceName, "detail"]);
  const queries = [...details, ...findLoadedLists(queryClient, resourceName)]
    .filter(({ state }) => state.dataUpdatedAt > loadedAfterMs && state.error?.status !== 404)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  // A record that is only in queries older than a complete list was deleted or reassigned.
  const completeIndex = queries.findIndex(isCompleteList);
  const isComplete = completeIndex >= 0;
  const currentQueries = isComplete ? queries.slice(0, completeIndex + 1) : queries;
  const versions = currentQueries.reverse().flatMap(getRecords);
  const recordsById = new Map(versions.map((record) => [record.id, record]));
  return { records: [...recordsById.values()], isComplete };
}

/** Returns `rows` with each of `changedRecords` inserted, replaced or removed for `filters`. */
export function mergeRecords(rows, changedRecords, { resource, filters, user }) {
  const isMatch = (record) => resource.matchesFilters(record, filters, user);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  // A record that moved between two page requests is on both pages.
  let isChanged = rowsById.size < rows.length;
  for (const record of changedRecords) {
    const row = rowsById.get(record.id);
    // A listed row that does not match was selected by a filter that only the server evaluates.
    const isListed = isMatch(record) || (row !== undefined && !isMatch(row));
    if (isListed) rowsById.set(record.id, record);
    else rowsById.delete(record.id);
    isChanged ||= isListed || row !== undefined;
  }
  if (!isChanged) return rows;
  return [...rowsById.values()].sort((first, second) =>
    resource.compareRecords(first, second, filters),
  );
}

/** Replaces the rows of each cached list by `getNextRows(rows, filters)`, and keeps its cursors. */
function updateCachedLists(queryClient, resourceName, getNextRows) {
  for (const query of findLoadedLists(queryClient, resourceName)) {
    const rows = getRecords(query);
    const nextRows = getNextRows(rows, query.queryKey[2]);
    if (nextRows === rows) continue;
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    const remainingRows = [...nextRows];
    const pages = data.pages.map((page) => ({
      ...page,
      results: remainingRows.splice(0, page === data.pages.at(-1) ? Infinity : page.results.length),
    }));
    queryClient.setQueryData(query.queryKey, { ...data, pages }, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

/** Puts the `records` that the server returned for writes into their details and their lists. */
export function cacheAcceptedRecords(queryClient, resource, records, user) {
  const { name } = resource;
  const detailKeys = records.map((record) => getDetailKey(name, record.id));
  // A response that was requested before a write would undo it on screen.
  for (const queryKey of [getListKey(name), getPrefetchKey(name), ...detailKeys]) {
    queryClient.cancelQueries({ queryKey });
  }
  for (const record of records) queryClient.setQueryData(getDetailKey(name, record.id), record);
  updateCachedLists(queryClient, name, (rows, filters) =>
    mergeRecords(rows, records, { resource, filters, user }),
  );
}

export function removeFromCachedLists(queryClient, resourceName, id) {
  updateCachedLists(queryClient, resourceName, (rows) =>
    rows.some((row) => row.id === id) ? rows.filter((row) => row.id !== id) : rows,
  );
}
