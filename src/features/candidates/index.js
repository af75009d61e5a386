export { CandidateCard } from "./components/CandidateCard";
export { CandidateContactButtons } from "./components/CandidateContactButtons";
export { CandidateDetails } from "./components/CandidateDetails";
export { CandidateField } from "./components/CandidateField";
export { CandidateFilters } from "./components/CandidateFilters";
export { CandidateFormFields } from "./components/CandidateFormFields";
export { CandidatePicker } from "./components/CandidatePicker";
export { CandidateProfileCard } from "./components/CandidateProfileCard";
export { NoCandidatesState } from "./components/NoCandidatesState";
export { RateFields } from "./components/RateFields";
export { ResumeSection } from "./components/ResumeSection";
export { SkillsField } from "./components/SkillsField";
export { TimelineCard } from "./components/TimelineCard";
export {
  useCandidate,
  useCandidateCount,
  useCandidateList,
  useCandidateTimeline,
} from "./hooks/useCandidateQueries";
export { useDeleteCandidate, useSaveCandidate } from "./hooks/useCandidateWrites";
export { getCandidateFormValues } from "./lib/candidateForm";
export {
  CANDIDATE_STATUSES,
  formatCandidateSummary,
  formatExperience,
  isAvailableNow,
  RATE_TERMS_LABELS,
  VISA_LABELS,
} from "./lib/candidateLabels";
export { candidateResource } from "./lib/candidateResource";
