import { useQuery } from "@tanstack/react-query";

import { usePagedQuery } from "../../../api/usePagedQuery";
import { useCurrentUser } from "../../session";
import { useRecord, useRecordList } from "../../sync";
import { fetchPlacementPage, fetchRecentJobs } from "../api/submissionApi";
import { submissionResource } from "../lib/submissionResource";

export function useSubmissionList(filters, queryOptions) {
  return useRecordList(submissionResource, filters, queryOptions);
}

export function useSubmission(submissionId) {
  return useRecord(submissionResource, submissionId);
}

export function usePlacementList(filters, queryOptions) {
  return usePagedQuery({
    queryKey: ["placements", "list"],
    filters,
    fetchPage: fetchPlacementPage,
    ...queryOptions,
  });
}

export function useRecentJobs() {
  // Not in the "submissions" topic: a colleague's submission must not refetch it on every phone.
  const query = useQuery({
    queryKey: ["recentJobs"],
    queryFn: fetchRecentJobs,
    enabled: useCurrentUser().role !== "support",
  });
  return query.data?.jobs ?? [];
}

/** The recent jobs, preceded by those of submissions that are still in the write queue. */
export function useRecentAndQueuedJobs() {
  const queuedSubmissions = useSubmissionList({}).rows.filter((row) => row.syncState);
  return [...queuedSubmissions, ...useRecentJobs()];
}
