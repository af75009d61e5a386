import { formatCount, joinParts } from "../../../helpers/format";
import { countDaysBetween, formatDate, getDateString } from "../../../helpers/time";

const VISA_EXPIRY_NOTICE_DAYS = 90;

export const CANDIDATE_STATUSES = {
  available: { label: "Available", tone: "success" },
  on_bench: { label: "On bench", tone: "warning" },
  submitted: { label: "Submitted", tone: "accent" },
  interviewing: { label: "Interviewing", tone: "violet" },
  placed: { label: "Placed", tone: "success" },
  inactive: { label: "Inactive", tone: "neutral" },
};

export const VISA_LABELS = {
  H1B: "H1B",
  GC: "GC",
  USC: "USC",
  OPT: "OPT",
  STEM_OPT: "STEM OPT",
  CPT: "CPT",
  H4_EAD: "H4 EAD",
  GC_EAD: "GC EAD",
  TN: "TN",
  L1: "L1",
  L2_EAD: "L2 EAD",
  E3: "E3",
  other: "Other",
};

export const RATE_TERMS_LABELS = { c2c: "C2C", w2: "W2", 1099: "1099" };

export function formatExperience(experienceYears) {
  return formatCount(experienceYears, "yr");
}

export function isAvailableNow({ availableFrom }) {
  return !availableFrom || availableFrom <= getDateString();
}

export function formatAvailability(candidate) {
  return isAvailableNow(candidate) ? "Now" : formatDate(candidate.availableFrom);
}

/** A consultant stays on the bench while submitted or interviewing. */
export function countBenchDays({ status, benchSince }) {
  const isOnBench = benchSince && ["on_bench", "submitted", "interviewing"].includes(status);
  return isOnBench ? countDaysBetween(benchSince, getDateString()) : 0;
}

/** "Visa expires Apr 30", or null while the expiry date needs no attention. */
export function formatVisaWarning({ status, visaExpiresOn }, today = getDateString()) {
  if (!visaExpiresOn || status === "inactive") return null;
  const remainingDayCount = countDaysBetween(today, visaExpiresOn);
  if (remainingDayCount > VISA_EXPIRY_NOTICE_DAYS) return null;
  return `Visa ${remainingDayCount < 0 ? "expired" : "expires"} ${formatDate(visaExpiresOn)}`;
}

/** "Java · 9 yrs · H1B". */
export function formatCandidateSummary({ skills, experienceYears, visa }) {
  return joinParts(skills[0], formatExperience(experienceYears), VISA_LABELS[visa]);
}

/** Returns the { label, tone } of the status. "On bench" includes the number of days. */
export function describeCandidateStatus(candidate) {
  const { label, tone } = CANDIDATE_STATUSES[candidate.status];
  const dayCount = candidate.status === "on_bench" ? countBenchDays(candidate) : 0;
  return { label: joinParts(label, dayCount > 0 && `${dayCount}d`), tone };
}
