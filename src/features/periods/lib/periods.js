import {
  addDays,
  addMonths,
  formatDateAs,
  formatDateRange,
  getMonthStart,
  getWeekStart,
} from "../../../helpers/time";

function getMonthIndex(date) {
  return Number(formatDateAs(date, "M")) - 1;
}

/** Returns the first date of the period that is `offset` periods from the one containing `today`. */
export function getPeriodStart({ unit, offset }, today, weekStartsOn) {
  if (unit === "week") return addDays(getWeekStart(today, weekStartsOn), offset * 7);
  if (unit === "month") return addMonths(getMonthStart(today), offset);
  return addMonths(getMonthStart(today), offset * 3 - (getMonthIndex(today) % 3));
}

/** "Mar 8 – 14", "March 2027" or "Q1 2027". */
export function formatPeriod(unit, startDate) {
  if (unit === "week") return formatDateRange(startDate, addDays(startDate, 6));
  if (unit === "month") return formatDateAs(startDate, "MMMM YYYY");
  return `Q${Math.floor(getMonthIndex(startDate) / 3) + 1} ${formatDateAs(startDate, "YYYY")}`;
}

/** "This week", "Last month", or a short form of an earlier period. */
export function formatRelativePeriod({ unit, offset }, startDate) {
  if (offset === 0) return `This ${unit}`;
  if (offset === -1) return `Last ${unit}`;
  if (unit === "week") return `${-offset} wks ago`;
  return unit === "month" ? formatDateAs(startDate, "MMM YYYY") : formatPeriod(unit, startDate);
}
