import { noop, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { createPagedQueryOptions, usePagedQuery } from "../../../api/usePagedQuery";
import { getListKey, getPrefetchKey } from "../lib/recordCache";

const PREFETCH_OPTIONS = { pages: 10, staleTime: 15 * 60_000 };

/** Keeps the first page of `resource` current in the cache, and later pages up to 15 minutes old. */
export function useRecordPrefetch({ name, fetchPage }) {
  const queryClient = useQueryClient();
  const { hasNextPage, dataUpdatedAt } = usePagedQuery({ queryKey: getListKey(name), fetchPage });
  useEffect(() => {
    if (!hasNextPage) return;
    const options = { queryKey: getPrefetchKey(name), fetchPage, ...PREFETCH_OPTIONS };
    // A failed prefetch runs again after the next refetch of the first page.
    queryClient.infiniteQuery(createPagedQueryOptions(options)).catch(noop);
  }, [dataUpdatedAt, fetchPage, hasNextPage, name, queryClient]);
}
