export { CandidateFilterChip } from "./components/CandidateFilterChip";
export { DateRangeFilterChip } from "./components/DateRangeFilterChip";
export { PlacementCard } from "./components/PlacementCard";
export { PlacementFilters } from "./components/PlacementFilters";
export { PlacementFormFields } from "./components/PlacementFormFields";
export { RequirementSubmissions } from "./components/RequirementSubmissions";
export { SubmissionCard } from "./components/SubmissionCard";
export { SubmissionDetails } from "./components/SubmissionDetails";
export { SubmissionFilters } from "./components/SubmissionFilters";
export { SubmissionFormFields } from "./components/SubmissionFormFields";
export { SubmissionProgress } from "./components/SubmissionProgress";
export { SubmissionRow } from "./components/SubmissionRow";
export { SubmissionStatusSheet } from "./components/SubmissionStatusSheet";
export { SubmissionSummary } from "./components/SubmissionSummary";
export { useSubmissionActions } from "./hooks/useSubmissionActions";
export {
  usePlacementList,
  useRecentJobs,
  useSubmission,
  useSubmissionList,
} from "./hooks/useSubmissionQueries";
export { useSavePlacement, useSaveSubmission } from "./hooks/useSubmissionWrites";
export { getEditFormValues, getNewFormValues } from "./lib/submissionForm";
export { submissionResource } from "./lib/submissionResource";
export { canEditSubmission, isOpenSubmission } from "./lib/submissionStatuses";
