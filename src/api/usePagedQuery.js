import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

const MAX_LIVE_PAGE_COUNT = 5;

/** Whether `data` has too many pages to refetch on every event: each page costs one request. */
export function isLongList(data) {
  return data?.pages?.length > MAX_LIVE_PAGE_COUNT;
}

export function truncatePages({ pages, pageParams }, pageCount) {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

/** @param {import("./schema").components["schemas"]["PaginatedCandidateList"]} page */
function getNextCursor(page) {
  return page.next && new URL(page.next).searchParams.get("cursor");
}

export function createPagedQueryOptions({ queryKey, filters = {}, fetchPage, ...queryOptions }) {
  return {
    queryKey: [...queryKey, filters],
    queryFn: ({ pageParam }) => fetchPage({ ...filters, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    ...queryOptions,
  };
}

/** An infinite query over `fetchPage({ ...filters, cursor })`, with its `rows` in one array. */
export function usePagedQuery(options) {
  const queryClient = useQueryClient();
  const queryOptions = createPagedQueryOptions(options);
  const query = useInfiniteQuery(queryOptions);
  const rows = useMemo(() => query.data?.pages.flatMap((page) => page.results) ?? [], [query.data]);

  // The controls that refetch are at the top of a list, so a long one restarts at its first page.
  function refetchList() {
    if (isLongList(query.data)) {
      const updatedAt = query.dataUpdatedAt;
      queryClient.setQueryData(queryOptions.queryKey, truncatePages(query.data, 1), { updatedAt });
    }
    return query.refetch();
  }

  return { ...query, rows, refetch: refetchList };
}

/** Fetches pages until the list ends or `maxRowCount` is reached. */
export async function fetchAllRows(fetchPage, filters = {}, maxRowCount = Infinity) {
  const rows = [];
  let cursor = null;
  do {
    const page = await fetchPage({ ...filters, cursor });
    rows.push(...page.results);
    cursor = getNextCursor(page);
  } while (cursor && rows.length < maxRowCount);
  return rows;
}

/** Returns the row `rowId` of any cached paged query under `queryKey`, or undefined. */
export function findListedRow(queryClient, queryKey, rowId) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.results)
    .find(({ id }) => id === rowId);
}
