import { useCreateMutation } from "../../../api/useCreateMutation";
import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { useToast } from "../../../components";
import { createRequest, postDecision } from "../api/reviewApi";

export function useCreateRequest(resource) {
  return useCreateMutation({
    mutationFn: (fields) => createRequest(resource, fields),
    topics: resource.topics,
    offlineMessage: "Sending a request needs a connection",
  });
}

/** Returns sendDecision(decision, reviewerComment), which reports its result in a toast. */
export function useDecision(resource, requestId) {
  const toast = useToast();
  const mutation = useOnlineMutation({
    mutationFn: (variables) => postDecision(resource, variables),
    topics: resource.topics,
    offlineMessage: "This needs a connection",
  });

  async function sendDecision(decision, reviewerComment) {
    try {
      const { status } = await mutation.mutateAsync({ requestId, decision, reviewerComment });
      toast.showSuccess(`${resource.label} ${status}`);
    } catch (error) {
      toast.showError(error.message);
    }
  }

  // A decision stays busy after its success, until the refetched list replaces the buttons.
  const isBusy = mutation.isPending || mutation.isSuccess;
  return { sendDecision, busyDecision: isBusy ? mutation.variables.decision : null };
}
