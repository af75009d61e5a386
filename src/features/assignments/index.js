export { AssignmentCard } from "./components/AssignmentCard";
export { CandidateChecklist } from "./components/CandidateChecklist";
export { SelectedCandidateChips } from "./components/SelectedCandidateChips";
export { useAssignCandidates, useAssignmentList } from "./hooks/useAssignments";
export { useCandidateSelection } from "./hooks/useCandidateSelection";
