export { InterviewActions } from "./components/InterviewActions";
export { InterviewCard } from "./components/InterviewCard";
export { InterviewDetails } from "./components/InterviewDetails";
export { InterviewFilters } from "./components/InterviewFilters";
export { InterviewFormFields } from "./components/InterviewFormFields";
export { InterviewsHomeSection } from "./components/InterviewsHomeSection";
export { InterviewTimeCard } from "./components/InterviewTimeCard";
export { InterviewTimeFields } from "./components/InterviewTimeFields";
export { useInterview, useInterviewList } from "./hooks/useInterviewQueries";
export { useSaveInterview } from "./hooks/useInterviewWrites";
export { canEditInterview, getFeedbackRecipientId } from "./lib/interviewAccess";
export {
  createDraftForCandidate,
  createDraftForSubmission,
  createFollowUpDraft,
  getInterviewFormValues,
} from "./lib/interviewForm";
export { formatInterviewTitle } from "./lib/interviewLabels";
export { interviewResource } from "./lib/interviewResource";
