import { createTagValue, getTags } from "../../../components";
import { parseDecimal } from "../../../helpers/formRules";

export function getRequirementFormValues(requirement) {
  return {
    jobTitle: requirement.jobTitle ?? "",
    client: requirement.client ?? "",
    vendorName: requirement.vendorName ?? "",
    vendorContact: requirement.vendorContact ?? "",
    jobLocation: requirement.jobLocation ?? "",
    skills: createTagValue(requirement.skills),
    rate: String(requirement.rate ?? ""),
    rateTerms: requirement.rateTerms ?? null,
    assigneeIds: requirement.assigneeIds,
    notes: requirement.notes ?? "",
  };
}

/** @returns {import("../../../api/schema").components["schemas"]["RequirementRequest"]} */
export function getRequirementFields(formValues) {
  return { ...formValues, skills: getTags(formValues.skills), rate: parseDecimal(formValues.rate) };
}
