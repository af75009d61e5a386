export { CandidateCard } from "./components/CandidateCard";
export { CandidateField } from "./components/CandidateField";
export { CandidateFilters } from "./components/CandidateFilters";
export { CandidateFormFields } from "./components/CandidateFormFields";
export { CandidateProfileCard } from "./components/CandidateProfileCard";
export { SkillsField } from "./components/SkillsField";
export { useCandidate, useCandidateCount, useCandidateList } from "./hooks/useCandidateQueries";
export { useDeleteCandidate, useSaveCandidate } from "./hooks/useCandidateWrites";
export { getCandidateFormValues } from "./lib/candidateForm";
export {
  CANDIDATE_STATUSES,
  formatCandidateSummary,
  formatExperience,
  RATE_TERMS_LABELS,
  VISA_LABELS,
} from "./lib/candidateLabels";
