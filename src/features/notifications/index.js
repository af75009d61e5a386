export { NotificationBell } from "./components/NotificationBell";
export { NotificationRow } from "./components/NotificationRow";
export { UnreadHomeSection } from "./components/UnreadHomeSection";
export { useMarkAllRead, useMarkRead } from "./hooks/useMarkRead";
export { useNotificationList, useUnreadSummary } from "./hooks/useNotificationQueries";
export { useOpenNotification } from "./hooks/useOpenNotification";
export { formatUnreadCount, NOTIFICATION_KINDS } from "./lib/notificationLabels";
export { canOpenTarget, openTarget } from "./lib/targetRoutes";
