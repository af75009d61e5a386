import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { useIsOnline } from "../../../api/useIsOnline";
import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { postRead } from "../api/notificationApi";
import { enqueueRead, PENDING_READS_KEY, sendPendingReads } from "../lib/pendingReads";

/** @returns {(read: import("../lib/pendingReads").Read) => Promise<void>} */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useCallback((read) => enqueueRead(queryClient, read), [queryClient]);
}

export function usePendingReads() {
  return useQuery({ queryKey: PENDING_READS_KEY, queryFn: skipToken }).data ?? [];
}

/** Sends the pending reads at launch and on reconnecting. Call once. */
export function usePendingReadSync() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) sendPendingReads(queryClient);
  }, [isOnline, queryClient]);
}

export function useMarkAllRead() {
  return useOnlineMutation({
    mutationFn: () => postRead({}),
    topics: ["notifications"],
    offlineMessage: "Marking all as read needs a connection",
  });
}
