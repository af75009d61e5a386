import { formatCount, joinParts } from "../../../helpers/format";
import { formatDateRange } from "../../../helpers/time";

// One less than the server sends, so that a further entry means that there are more.
const MAX_OVERLAP_LINE_COUNT = 5;

export const LEAVE_TYPES = {
  casual: { label: "Casual", title: "Casual leave", icon: "cafe", tone: "accent" },
  sick: { label: "Sick", title: "Sick leave", icon: "medkit", tone: "primary" },
  earned: { label: "Earned", title: "Earned leave", icon: "sunny", tone: "violet" },
  unpaid: { label: "Unpaid", title: "Unpaid leave", icon: "wallet", tone: "warning" },
};

function formatLeaveLength(dayCount) {
  if (dayCount === 0) return "no working days";
  return dayCount === 0.5 ? "half day" : formatCount(dayCount, "day");
}

/** "Mar 22 – 24 · 3 days". */
export function formatLeaveDates({ startDate, endDate, dayCount }) {
  return joinParts(formatDateRange(startDate, endDate), formatLeaveLength(dayCount));
}

function formatOverlap({ userName, status, startDate, endDate }) {
  const verb = status === "approved" ? "is also away on" : "has also asked for";
  return `${userName} ${verb} ${formatDateRange(startDate, endDate)}`;
}

/** One line for each of the first colleagues in `overlaps`. */
export function formatOverlaps(overlaps) {
  const lines = overlaps.slice(0, MAX_OVERLAP_LINE_COUNT).map(formatOverlap);
  return (overlaps.length > lines.length ? [...lines, "See Everyone for more"] : lines).join("\n");
}
