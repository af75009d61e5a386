import { formatDate, formatDateRange } from "../../../helpers/time";

export function formatPlacementDates({ startDate, endDate }) {
  return endDate ? formatDateRange(startDate, endDate) : `From ${formatDate(startDate)}`;
}

/** Returns the { label, tone } of the placement on the date `today`. */
export function describePlacementPhase({ startDate, endDate }, today) {
  if (startDate > today) return { label: "Upcoming", tone: "accent" };
  if (endDate && endDate < today) return { label: "Ended", tone: "neutral" };
  return { label: "Active", tone: "success" };
}
