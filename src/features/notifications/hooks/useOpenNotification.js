import { useMarkRead } from "./useMarkRead";
import { useOpenTarget } from "./useOpenTarget";

/**
 * Returns a function that opens the target of an item and marks the item read. A reminder that the
 * phone scheduled has no `id`.
 */
export function useOpenNotification() {
  const markRead = useMarkRead();
  const openTarget = useOpenTarget();
  return function openNotification({ id, noticeId, targetType, targetId, readAt }) {
    if (!readAt) markRead({ notificationId: id, noticeId });
    openTarget({ targetType, targetId });
  };
}
