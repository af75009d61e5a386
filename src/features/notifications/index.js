export { NotificationBell } from "./components/NotificationBell";
export { NotificationFilters } from "./components/NotificationFilters";
export { NotificationRow } from "./components/NotificationRow";
export { UnreadHomeSection } from "./components/UnreadHomeSection";
export { useMarkAllRead, useMarkRead, usePendingReadSync } from "./hooks/useMarkRead";
export {
  useLocalUnreadSummary,
  useNotificationList,
  useUnreadSummary,
} from "./hooks/useNotificationQueries";
export { useOpenNotification } from "./hooks/useOpenNotification";
export { useOpenTarget } from "./hooks/useOpenTarget";
export { formatUnreadCount } from "./lib/notificationLabels";
