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

/** The root stack registers only the routes of the user's role. */
export function canOpenTarget(targetType) {
  return navigationRef.getRootState().routeNames.includes(TARGET_ROUTES[targetType]?.name);
}

export function openTarget({ targetType, targetId }) {
  const { name, idParameter } = TARGET_ROUTES[targetType];
  navigationRef.navigate(name, idParameter && { [idParameter]: targetId });
}
