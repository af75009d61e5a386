import { onlineManager, useMutation, useQueryClient } from "@tanstack/react-query";

import { ApiError } from "./ApiError";
import { invalidateTopics } from "./queryClient";

/** A write that needs a connection. On success it refetches the queries of `topics`. */
export function useOnlineMutation({ mutationFn, topics, offlineMessage }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables) => {
      if (!onlineManager.isOnline()) {
        throw new ApiError(undefined, { code: "offline", detail: offlineMessage });
      }
      return mutationFn(variables);
    },
    onSuccess: () => {
      invalidateTopics(queryClient, topics);
    },
  });
}
