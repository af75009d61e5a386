import { useQuery, useQueryClient } from "@tanstack/react-query";

import { findListedRow, usePagedQuery } from "../../../api/usePagedQuery";
import { fetchFeedback, fetchFeedbackPage } from "../api/feedbackApi";

const LIST_QUERY_KEY = ["feedback", "list"];

export function useFeedbackList(filters) {
  return usePagedQuery({ queryKey: LIST_QUERY_KEY, filters, fetchPage: fetchFeedbackPage });
}

export function useFeedback(feedbackId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ["feedback", "detail", feedbackId],
    queryFn: () => fetchFeedback(feedbackId),
    // Feedback is immutable, so a listed row is current.
    initialData: () => findListedRow(queryClient, LIST_QUERY_KEY, feedbackId),
  });
}
