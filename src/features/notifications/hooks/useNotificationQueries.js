import { useQuery } from "@tanstack/react-query";

import { usePagedQuery } from "../../../api/usePagedQuery";
import { fetchNotificationPage, fetchUnreadSummary } from "../api/notificationApi";
import { applyPendingReads } from "../lib/pendingReads";
import { usePendingReads } from "./useMarkRead";

const EMPTY_SUMMARY = { unreadNotificationCount: 0, unreadNotifications: [] };

export function useNotificationList(filters) {
  const queryKey = ["notifications", "list"];
  return usePagedQuery({ queryKey, filters, fetchPage: fetchNotificationPage });
}

export function useUnreadSummary() {
  return useQuery({ queryKey: ["notifications", "unread"], queryFn: fetchUnreadSummary });
}

/** Returns the server's unread `summary`, which may be undefined, with pending reads applied. */
export function useLocalUnreadSummary(summary) {
  return applyPendingReads(summary ?? EMPTY_SUMMARY, usePendingReads());
}
