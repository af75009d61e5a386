import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { timeoutManager } from "@tanstack/react-query";

import { truncatePages } from "../../../api/usePagedQuery";
import { createBoundedStorage, MAX_ENTRY_LENGTH } from "./boundedStorage";
import { isPrefetchQuery } from "./recordCache";

// Increment this when a release cannot render the responses that an earlier release cached.
const CACHE_VERSION = 1;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const FLUSH_DELAY_MS = 200;
const KEY_PREFIX = "query";

/** Keeps the part of the state that is restored, and the pages of a list that fit one entry. */
function serializeQuery({ state: { data, dataUpdatedAt }, ...identity }) {
  const entry = { ...identity, state: { data, dataUpdatedAt } };
  while (entry.state.data?.pages?.length > 1 && JSON.stringify(entry).length > MAX_ENTRY_LENGTH) {
    entry.state.data = truncatePages(data, entry.state.data.pages.length - 1);
  }
  return entry;
}

function isAccessLost(query) {
  return [403, 404].includes(query.state.error?.status);
}

/** Mirrors the queries of `user` to `storage`. A query with a finite gcTime is not stored. */
export function createPersistedCache({ queryClient, storage, createId, user }) {
  const queryCache = queryClient.getQueryCache();
  const changedKeys = new Set();
  let scheduledFlush = null;

  const findQuery = (key) => queryCache.get(key.slice(`${KEY_PREFIX}-`.length));

  // A prefetched list has no observer, and offline work depends on it.
  function isInUse(key) {
    const query = findQuery(key);
    return Boolean(query) && (query.getObserversCount() > 0 || isPrefetchQuery(query));
  }

  function removeUnobservedQuery(key) {
    const query = findQuery(key);
    if (query?.getObserversCount() === 0) queryCache.remove(query);
  }

  const boundedStorage = createBoundedStorage({
    storage,
    createId,
    isInUse,
    onEvict: removeUnobservedQuery,
  });
  const persister = experimental_createQueryPersister({
    storage: boundedStorage,
    prefix: KEY_PREFIX,
    // restoreQueries deletes each entry that has another buster.
    buster: `${CACHE_VERSION}:${user.id}:${user.role}`,
    maxAge: MAX_AGE_MS,
    serialize: serializeQuery,
    deserialize: (entry) => entry,
  });

  function storeQuery(key) {
    const query = findQuery(key);
    const isStored = query?.state.data !== undefined && !isAccessLost(query);
    return isStored ? persister.persistQuery(query) : boundedStorage.removeItem(key);
  }

  async function flushChanges() {
    await new Promise((resolve) => timeoutManager.setTimeout(resolve, FLUSH_DELAY_MS));
    scheduledFlush = null;
    const keys = [...changedKeys];
    changedKeys.clear();
    // A query that cannot be stored is refetched at the next launch.
    await Promise.allSettled(keys.map(storeQuery));
  }

  function handleCacheEvent({ type, action, query }) {
    if (query.options.gcTime !== Infinity) return;
    const key = `${KEY_PREFIX}-${query.queryHash}`;
    // An open form keeps its record until it closes.
    if (type === "observerRemoved" && isAccessLost(query)) removeUnobservedQuery(key);
    if (type === "removed" || action?.type === "success" || (action && isAccessLost(query))) {
      changedKeys.add(key);
      scheduledFlush ??= flushChanges();
    }
  }

  return {
    async restoreQueries() {
      await persister.restoreQueries(queryClient);
      await queryClient.invalidateQueries({ refetchType: "none" });
    },
    /** Returns the function that stops persisting. */
    startPersisting() {
      const unsubscribe = queryCache.subscribe(handleCacheEvent);
      return () => {
        unsubscribe();
        changedKeys.clear();
      };
    },
    waitForFlush: async () => scheduledFlush,
  };
}
