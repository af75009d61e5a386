import { useQuery, useQueryClient } from "@tanstack/react-query";

import { usePagedQuery } from "../../../api/usePagedQuery";
import { fetchFeedback, fetchFeedbackPage } from "../api/feedbackApi";

const LIST_QUERY_KEY = ["feedback", "list"];

export function useFeedbackList(filters) {
  return usePagedQuery({ queryKey: LIST_QUERY_KEY, filters, fetchPage: fetchFeedbackPage });
}

function findListedFeedback(queryClient, feedbackId) {
  return queryClient
    .getQueriesData({ queryKey: LIST_QUERY_KEY })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.results)
    .find(({ id }) => id === feedbackId);
}

export function useFeedback(feedbackId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ["feedback", "detail", feedbackId],
    queryFn: () => fetchFeedback(feedbackId),
    // Feedback is immutable, so a listed row is current.
    initialData: () => findListedFeedback(queryClient, feedbackId),
  });
}
