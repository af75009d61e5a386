import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { usePagedQuery } from "../../../api/usePagedQuery";
import { selectQueuedWrites } from "../../../redux/writeQueueSlice";
import { useCurrentUser } from "../../session";
import { buildQueuedRecords, hasQueuedCreate } from "../lib/queuedWrites";
import {
  getDetailKey,
  getListKey,
  mergeRecords,
  readCachedRecords,
  removeFromCachedLists,
} from "../lib/recordCache";
import { useQueuedWrites } from "./useQueuedWrites";

/**
 * Describes a kind of record that is edited offline. src/runtime.js lists each one.
 * @typedef {object} Resource
 * @property {string} name The route, the topic and the first element of the query keys.
 * @property {string[]} linkedTopics The other topics that a write changes.
 * @property {(parameters: object) => Promise<object>} fetchPage
 * @property {(id: string) => Promise<object>} fetchRecord
 * @property {(record: object, filters: object, user: object) => boolean} matchesFilters
 *   Whether a record belongs in the list for `filters`. False for a filter that needs the server.
 * @property {(first: object, second: object, filters: object) => number} compareRecords
 *   The order of that list.
 * @property {(record: object) => string} describeRecord The title of a queued write.
 */

// A finite gcTime keeps each partly typed search out of the persisted cache.
const SEARCH_OPTIONS = { gcTime: 60_000 };

/** Returns `query` as if it had loaded `data`. A failed request remains an error. */
function replaceQueryData(query, data) {
  if (data === undefined) return query;
  const status = query.isError ? "error" : "success";
  return { ...query, data, status, isSuccess: !query.isError, isPending: false, isLoading: false };
}

/** Builds the list for `filters` from other cached queries. Returns null when they cannot tell. */
function buildLocalRows(queryClient, listOptions, isLoading) {
  const { records, isComplete } = readCachedRecords(queryClient, listOptions.resource.name);
  const rows = mergeRecords([], records, listOptions);
  return rows.length > 0 || (isComplete && !isLoading) ? rows : null;
}

/**
 * The paged list for `filters`, with queued writes applied. Until the server has answered, its rows
 * come from the other cached queries of `resource`.
 * @param {Resource} resource
 */
export function useRecordList(resource, listFilters = {}, queryOptions = {}) {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const writes = useQueuedWrites((write) => write.resourceName === resource.name);
  const filtersJson = JSON.stringify(listFilters);
  const filters = useMemo(() => JSON.parse(filtersJson), [filtersJson]);
  const isEnabled = queryOptions.enabled ?? true;
  // The server answers 404 to a filter by an id that it does not have yet.
  const isLocalOnly = useSelector((state) =>
    hasQueuedCreate(selectQueuedWrites(state), Object.values(filters)),
  );
  const query = usePagedQuery({
    queryKey: getListKey(resource.name),
    filters,
    fetchPage: resource.fetchPage,
    ...(filters.search && SEARCH_OPTIONS),
    ...queryOptions,
    enabled: isEnabled && !isLocalOnly,
  });

  const loadedRows = query.data || isLocalOnly ? query.rows : null;
  const isLoading = !query.isPaused && !query.isError;
  const rows = useMemo(() => {
    if (!isEnabled) return loadedRows;
    const listOptions = { resource, filters, user };
    const baseRows = loadedRows ?? buildLocalRows(queryClient, listOptions, isLoading);
    const queuedRecords = buildQueuedRecords(writes, resource.name, baseRows ?? []);
    const mergedRows = mergeRecords(baseRows ?? [], queuedRecords, listOptions);
    return baseRows || mergedRows.length > 0 ? mergedRows : null;
  }, [filters, isEnabled, isLoading, loadedRows, queryClient, resource, user, writes]);

  if (!rows) return query;
  const data = query.data ?? { pages: [{ results: rows, next: null }], pageParams: [null] };
  return { ...replaceQueryData(query, data), rows, ...(isLocalOnly && { refetch() {} }) };
}

/**
 * One record, with its queued writes applied. It opens from its newest cached version.
 * @param {Resource} resource
 */
export function useRecord(resource, id) {
  const queryClient = useQueryClient();
  const writes = useQueuedWrites((write) => id && write.recordId === id);
  const isLocalOnly = hasQueuedCreate(writes, [id]);

  async function fetchRecord() {
    try {
      return await resource.fetchRecord(id);
    } catch (error) {
      if (error.status === 404) removeFromCachedLists(queryClient, resource.name, id);
      throw error;
    }
  }

  const query = useQuery({
    queryKey: getDetailKey(resource.name, id),
    queryFn: fetchRecord,
    enabled: Boolean(id) && !isLocalOnly,
  });
  const { data: detailRecord, dataUpdatedAt } = query;
  const serverRecord = useMemo(() => {
    if (!id) return undefined;
    const newerRecords = readCachedRecords(queryClient, resource.name, dataUpdatedAt).records;
    return newerRecords.find((row) => row.id === id) ?? detailRecord;
  }, [dataUpdatedAt, detailRecord, id, queryClient, resource]);
  const record = useMemo(() => {
    const serverRecords = serverRecord ? [serverRecord] : [];
    return buildQueuedRecords(writes, resource.name, serverRecords)[0] ?? serverRecord;
  }, [resource, serverRecord, writes]);

  return { ...replaceQueryData(query, record), ...(isLocalOnly && { refetch() {} }) };
}
