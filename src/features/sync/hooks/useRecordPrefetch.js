import { focusManager, noop, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { createPagedQueryOptions, usePagedQuery } from "../../../api/usePagedQuery";
import { getListKey, getPrefetchKey } from "../lib/recordCache";

const MAX_AGE_MS = 15 * 60_000;
const CHECK_INTERVAL_MS = 60_000;

/** Keeps the unfiltered list of `resource` as current as if it were on screen. */
export function useListPrefetch({ name, fetchPage }) {
  usePagedQuery({ queryKey: getListKey(name), fetchPage });
}

/** Keeps the first `pageCount` pages of `resource` cached for offline lists, searches and details. */
export function useRecordPrefetch({ name, fetchPage }, { pageCount }) {
  const queryClient = useQueryClient();
  useEffect(() => {
    const options = createPagedQueryOptions({
      queryKey: getPrefetchKey(name),
      fetchPage,
      pages: pageCount,
      staleTime: 0,
    });

    // Only age counts: every reconnect invalidates all queries, and this one is large.
    function prefetchIfExpired() {
      const updatedAtMs = queryClient.getQueryState(options.queryKey)?.dataUpdatedAt ?? 0;
      if (Date.now() - updatedAtMs < MAX_AGE_MS || !focusManager.isFocused()) return;
      // A failed prefetch runs again at the next check.
      queryClient.infiniteQuery(options).catch(noop);
    }

    prefetchIfExpired();
    const timer = setInterval(prefetchIfExpired, CHECK_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(prefetchIfExpired);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [fetchPage, name, pageCount, queryClient]);
}
