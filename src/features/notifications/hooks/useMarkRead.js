import { useMutation, useMutationState, useQueryClient } from "@tanstack/react-query";

import { invalidateTopics } from "../../../api/queryClient";
import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { postRead } from "../api/notificationApi";

const MUTATION_KEY = ["notifications", "read"];

/** Returns markRead({ notificationId, targetId }). Offline, the request waits for a connection. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: postRead,
    networkMode: "online",
    onSuccess: () => invalidateTopics(queryClient, ["notifications"]),
  });
  return mutate;
}

/** An item counts as read from the moment that its request is pending. */
export function useIsUnread(notification) {
  const pendingIds = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: "pending" },
    select: (mutation) => mutation.state.variables.notificationId,
  });
  return !notification.readAt && !pendingIds.includes(notification.id);
}

export function useMarkAllRead() {
  return useOnlineMutation({
    mutationFn: () => postRead({}),
    topics: ["notifications"],
    offlineMessage: "Marking all as read needs a connection",
  });
}
