import { formatRate } from "../../../helpers/format";
import { formatFullDate } from "../../../helpers/time";
import {
  CANDIDATE_STATUSES,
  formatExperience,
  RATE_TERMS_LABELS,
  VISA_LABELS,
} from "./candidateLabels";

const formatUser = (userId, colleagues) =>
  colleagues.find(({ id }) => id === userId)?.fullName ?? "A colleague";

const FIELDS = {
  fullName: { label: "Name" },
  jobTitle: { label: "Job title" },
  email: { label: "Email" },
  phone: { label: "Phone" },
  skills: { label: "Skills", formatValue: (skills) => skills.join(", ") },
  experienceYears: { label: "Experience", formatValue: formatExperience },
  visa: { label: "Visa", formatValue: (visa) => VISA_LABELS[visa] },
  visaExpiresOn: { label: "Visa expires", formatValue: formatFullDate },
  location: { label: "Location" },
  relocate: { label: "Relocation", formatValue: (relocate) => (relocate ? "Yes" : "No") },
  relocationNote: { label: "Relocation note" },
  rate: { label: "Rate", formatValue: formatRate },
  rateTerms: { label: "Terms", formatValue: (rateTerms) => RATE_TERMS_LABELS[rateTerms] },
  availableFrom: { label: "Available from", formatValue: formatFullDate },
  benchSince: { label: "On bench since", formatValue: formatFullDate },
  status: { label: "Status", formatValue: (status) => CANDIDATE_STATUSES[status].label },
  notes: { label: "Notes" },
  resumeName: { label: "Résumé" },
  owner: { label: "Recruiter", formatValue: formatUser },
  supportUser: { label: "Support person", formatValue: formatUser },
};

/** Returns a { label, text } for each change of a field that this version of the app shows. */
export function describeChanges(changes, colleagues) {
  return changes
    .filter((change) => change.field in FIELDS)
    .map(({ field, oldValue, newValue }) => {
      const { label, formatValue = String } = FIELDS[field];
      // A new résumé can have the name of the previous one.
      if (oldValue === newValue) return { label, text: `${newValue} (new version)` };
      const describeValue = (value) =>
        value === null || value === "" ? "None" : formatValue(value, colleagues);
      return { label, text: `${describeValue(oldValue)} → ${describeValue(newValue)}` };
    });
}
