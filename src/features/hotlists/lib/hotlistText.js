import { formatRate, getInitials } from "../../../helpers/format";
import { formatDate } from "../../../helpers/time";
import { formatExperience, isAvailableNow, VISA_LABELS } from "../../candidates";

export const BENCH_STATUSES = ["available", "on_bench"];
export const MARKETABLE_STATUSES = [...BENCH_STATUSES, "submitted", "interviewing"];

export function isMarketable(candidate) {
  return MARKETABLE_STATUSES.includes(candidate?.status);
}

export function formatHotlistLine(candidate, { includeRate }) {
  const parts = [
    `${getInitials(candidate.fullName).join(".")}.`,
    candidate.jobTitle,
    candidate.skills.join(", "),
    formatExperience(candidate.experienceYears),
    VISA_LABELS[candidate.visa],
    candidate.location,
    `Relocation: ${candidate.relocate ? "Yes" : "No"}`,
    `Available ${isAvailableNow(candidate) ? "now" : formatDate(candidate.availableFrom)}`,
    includeRate && candidate.rate != null && formatRate(candidate.rate),
  ];
  // An imported cell can contain a line break, and each consultant must stay on one line.
  return parts.filter(Boolean).join(" | ").replace(/\s+/g, " ");
}
