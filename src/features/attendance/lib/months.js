import { formatDateAs, getWeekday } from "../../../helpers/time";

/** Returns the month of `date` as the API's YYYY-MM. */
export function formatMonthParameter(date) {
  return formatDateAs(date, "YYYY-MM");
}

/** Splits the `days` of a month into weeks of seven cells. A cell outside the month is null. */
export function splitIntoWeeks(days, weekStartsOn) {
  const leadingCount = (getWeekday(days[0].date) - weekStartsOn + 7) % 7;
  const weekCount = Math.ceil((leadingCount + days.length) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, index) => days[weekIndex * 7 + index - leadingCount] ?? null),
  );
}
