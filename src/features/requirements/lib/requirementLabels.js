import { formatCount, formatRate, joinParts } from "../../../helpers/format";
import { RATE_TERMS_LABELS } from "../../candidates";

export const DIRECT_CLIENT = "Direct client";

export const REQUIREMENT_STATUSES = {
  open: { label: "Open", tone: "accent" },
  on_hold: { label: "On hold", tone: "warning" },
  filled: { label: "Filled", tone: "success" },
  closed: { label: "Closed", tone: "neutral" },
};

/** "Brightpath → Halden Bank", or "Halden Bank (direct)" without a vendor. */
export function formatJobRoute({ vendorName, client }) {
  const isDirect = !vendorName || vendorName === DIRECT_CLIENT;
  return isDirect ? `${client} (direct)` : `${vendorName} → ${client}`;
}

/** "$75/hr · C2C", or the empty string when neither is set. */
export function formatRateAndTerms({ rate, rateTerms }) {
  return joinParts(rate != null && formatRate(rate), RATE_TERMS_LABELS[rateTerms]);
}

export function formatSubmissionCount({ submissionCount }) {
  return submissionCount === 0 ? "No submissions" : formatCount(submissionCount, "submission");
}
