import { useQuery } from "@tanstack/react-query";

import { usePagedQuery } from "../../../api/usePagedQuery";
import { fetchNotificationPage, fetchUnreadSummary } from "../api/notificationApi";

export function useNotificationList(filters) {
  const queryKey = ["notifications", "list"];
  return usePagedQuery({ queryKey, filters, fetchPage: fetchNotificationPage });
}

export function useUnreadSummary() {
  return useQuery({ queryKey: ["notifications", "unread"], queryFn: fetchUnreadSummary });
}
