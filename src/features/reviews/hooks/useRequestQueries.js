import { useQuery } from "@tanstack/react-query";

import { usePagedQuery } from "../../../api/usePagedQuery";
import { fetchPendingCount, fetchRequestPage } from "../api/reviewApi";

export function useRequestList(resource, filters) {
  return usePagedQuery({
    queryKey: [...resource.queryKey, "list"],
    filters,
    fetchPage: (params) => fetchRequestPage(resource, params),
  });
}

/** The number of pending requests that the user can see, or 0 until it has loaded. */
export function usePendingCount(resource, queryOptions) {
  const { data } = useQuery({
    queryKey: [...resource.queryKey, "pendingCount"],
    queryFn: () => fetchPendingCount(resource),
    ...queryOptions,
  });
  return data?.count ?? 0;
}
