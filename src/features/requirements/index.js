export { CandidateMatchList } from "./components/CandidateMatchList";
export { RequirementCard } from "./components/RequirementCard";
export { RequirementDetails } from "./components/RequirementDetails";
export { RequirementFilters } from "./components/RequirementFilters";
export { RequirementFormFields } from "./components/RequirementFormFields";
export { RequirementsHomeSection } from "./components/RequirementsHomeSection";
export { RequirementStatusChoice } from "./components/RequirementStatusChoice";
export {
  useOpenRequirements,
  useRequirement,
  useRequirementList,
} from "./hooks/useRequirementQueries";
export { useSaveRequirement } from "./hooks/useRequirementWrites";
export { getRequirementFormValues } from "./lib/requirementForm";
export { DIRECT_CLIENT, formatJobRoute } from "./lib/requirementLabels";
