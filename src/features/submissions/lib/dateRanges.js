import {
  addDays,
  addMonths,
  formatDate,
  formatDateRange,
  getMonthRange,
  getWeekStart,
} from "../../../helpers/time";

/** Returns the named, inclusive ranges around `today`. */
export function listDatePresets(today, weekStartsOn) {
  const weekStart = getWeekStart(today, weekStartsOn);
  return [
    { label: "Today", dateFrom: today, dateTo: today },
    { label: "This week", dateFrom: weekStart, dateTo: addDays(weekStart, 6) },
    { label: "Last week", dateFrom: addDays(weekStart, -7), dateTo: addDays(weekStart, -1) },
    { label: "This month", ...getMonthRange(today) },
    { label: "Last month", ...getMonthRange(addMonths(today, -1)) },
  ];
}

export function formatDateFilter({ dateFrom, dateTo }, presets) {
  if (!dateTo) return `Since ${formatDate(dateFrom)}`;
  if (!dateFrom) return `Until ${formatDate(dateTo)}`;
  const preset = presets.find((range) => range.dateFrom === dateFrom && range.dateTo === dateTo);
  return preset?.label ?? formatDateRange(dateFrom, dateTo);
}
