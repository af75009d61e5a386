import { useCreateMutation } from "../../../api/useCreateMutation";
import { postFeedback } from "../api/feedbackApi";

export function useSendFeedback() {
  return useCreateMutation({
    mutationFn: postFeedback,
    topics: ["feedback"],
    offlineMessage: "Sending feedback needs a connection",
  });
}
