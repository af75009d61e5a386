import { formatCount } from "../../../helpers/format";
import { formatDate, formatDateAs } from "../../../helpers/time";

const PACES = {
  ahead: { tone: "success", currentLabel: "Ahead", finalLabel: "Target met" },
  on_target: { tone: "success", currentLabel: "On target", finalLabel: "Target met" },
  on_pace: { tone: "accent", currentLabel: "On pace", finalLabel: "Close" },
  behind: { tone: "warning", currentLabel: "Behind", finalLabel: "Missed" },
};
const NO_PACE = { tone: "neutral", currentLabel: "No target", finalLabel: "No target" };

/** Returns { tone, label }. A period that has ended has a result instead of a pace. */
export function describePace(pace, isCurrent) {
  const { tone, currentLabel, finalLabel } = PACES[pace] ?? NO_PACE;
  return { tone, label: isCurrent ? currentLabel : finalLabel };
}

export function formatShare(count, total) {
  if (count === 0) return "0%";
  const percent = (count / total) * 100;
  return percent < 1 ? "<1%" : `${Math.round(percent)}%`;
}

/** Every value of the chart, for a screen reader. */
export function describeTrend({ kind, interval, buckets }) {
  const formatBucket = (date) =>
    interval === "day" ? formatDateAs(date, "dddd") : `Week of ${formatDate(date)}`;
  return buckets
    .map(({ startDate, count }) => `${formatBucket(startDate)}: ${formatCount(count, kind)}`)
    .join(". ");
}
