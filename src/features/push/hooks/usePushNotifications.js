import { useEffect } from "react";

import { useServices } from "../../../services";
import { usePendingReadSync, useUnreadSummary } from "../../notifications";
import { useLocalReminders } from "./useLocalReminders";
import { useNotices } from "./useNotices";
import { usePushRegistration } from "./usePushRegistration";

function useAppIconBadge() {
  const { pushGateway } = useServices();
  const unreadCount = useUnreadSummary().data?.unreadNotificationCount;
  useEffect(() => {
    if (unreadCount !== undefined) pushGateway.setBadgeCount(unreadCount);
  }, [pushGateway, unreadCount]);
}

/** Call once, from the component that renders the signed-in navigator. */
export function usePushNotifications() {
  const registration = usePushRegistration();
  useLocalReminders(registration);
  usePendingReadSync();
  useNotices();
  useAppIconBadge();
}
