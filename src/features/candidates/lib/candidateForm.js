import { createTagValue, getTags } from "../../../components";
import { parseDecimal } from "../../../helpers/formRules";

export function getCandidateFormValues(candidate) {
  const hasLeftBench = ["placed", "inactive"].includes(candidate.status);
  return {
    fullName: candidate.fullName ?? "",
    jobTitle: candidate.jobTitle ?? "",
    skills: createTagValue(candidate.skills),
    experienceYears: String(candidate.experienceYears ?? ""),
    visa: candidate.visa ?? null,
    visaExpiresOn: candidate.visaExpiresOn ?? null,
    location: candidate.location ?? "",
    relocate: candidate.relocate ?? false,
    relocationNote: candidate.relocationNote ?? "",
    rate: String(candidate.rate ?? ""),
    rateTerms: candidate.rateTerms ?? null,
    availableFrom: candidate.availableFrom ?? null,
    status: candidate.status ?? "available",
    benchSince: hasLeftBench ? null : (candidate.benchSince ?? null),
    email: candidate.email ?? "",
    phone: candidate.phone ?? "",
    ownerId: candidate.ownerId,
    supportUserId: candidate.supportUserId ?? null,
    notes: candidate.notes ?? "",
  };
}

/** @returns {import("../../../api/schema").components["schemas"]["CandidateRequest"]} */
export function getCandidateFields(formValues) {
  return {
    ...formValues,
    skills: getTags(formValues.skills),
    experienceYears: parseDecimal(formValues.experienceYears),
    rate: parseDecimal(formValues.rate),
  };
}
