import { useToast } from "../../../components";
import { canOpenTarget, openTarget } from "../lib/targetRoutes";
import { useMarkRead } from "./useMarkRead";

/**
 * Returns a function that opens the target of an item and marks the item read. A reminder that the
 * phone scheduled has no `id`, so every item about its target is marked.
 */
export function useOpenNotification() {
  const toast = useToast();
  const markRead = useMarkRead();
  return function openNotification({ id, targetType, targetId, readAt }) {
    if (!readAt) markRead({ notificationId: id, targetId });
    if (canOpenTarget(targetType)) openTarget({ targetType, targetId });
    else toast.showError("This is no longer available to you");
  };
}
