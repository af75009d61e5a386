import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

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
  const query = useInfiniteQuery(createPagedQueryOptions(options));
  const rows = useMemo(() => query.data?.pages.flatMap((page) => page.results) ?? [], [query.data]);
  return { ...query, rows };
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
