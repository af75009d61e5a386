import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { usePagedQuery } from "../../../api/usePagedQuery";
import { fetchAssignmentPage, postAssignments } from "../api/assignmentApi";

export function useAssignmentList(filters) {
  return usePagedQuery({
    queryKey: ["assignments", "list"],
    filters,
    fetchPage: fetchAssignmentPage,
    meta: { topics: ["candidates", "users"] },
  });
}

export function useAssignCandidates() {
  return useOnlineMutation({
    mutationFn: postAssignments,
    topics: ["assignments", "candidates"],
    offlineMessage: "Assigning candidates needs a connection",
  });
}
