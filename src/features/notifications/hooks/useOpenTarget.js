import { useToast } from "../../../components";
import { navigationRef } from "../../../helpers/navigationRef";

const TARGET_ROUTES = {
  candidate: { name: "CandidateDetail", idParameter: "candidateId" },
  submission: { name: "SubmissionDetail", idParameter: "submissionId" },
  interview: { name: "InterviewDetail", idParameter: "interviewId" },
  requirement: { name: "RequirementDetail", idParameter: "requirementId" },
  feedback: { name: "FeedbackDetail", idParameter: "feedbackId" },
  assignment: { name: "Assignments" },
  leave: { name: "Leave" },
  correction: { name: "Corrections" },
};

export function useOpenTarget() {
  const toast = useToast();
  return function openTarget({ targetType, targetId }) {
    const { name, idParameter } = TARGET_ROUTES[targetType] ?? {};
    // The root stack registers only the routes of the user's role.
    if (navigationRef.getRootState().routeNames.includes(name)) {
      navigationRef.navigate(name, idParameter && { [idParameter]: targetId });
    } else {
      toast.showError("This is no longer available to you");
    }
  };
}
