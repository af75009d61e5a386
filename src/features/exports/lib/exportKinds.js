import { addDays, addMonths, formatDateAs, getMonthRange } from "../../../helpers/time";

const ATTENDANCE_MONTH_COUNT = 12;

function listDateRanges(today) {
  return [
    { label: "This month", filters: getMonthRange(today) },
    { label: "Last month", filters: getMonthRange(addMonths(today, -1)) },
    { label: "Last 90 days", filters: { dateFrom: addDays(today, -89), dateTo: today } },
    { label: "All time", filters: {} },
  ];
}

function listRankingPeriods(today) {
  return [
    { label: "This week", filters: { period: "week", date: today } },
    { label: "Last week", filters: { period: "week", date: addDays(today, -7) } },
    { label: "This month", filters: { period: "month", date: today } },
    { label: "Last month", filters: { period: "month", date: addMonths(today, -1) } },
  ];
}

function listMonths(today) {
  return Array.from({ length: ATTENDANCE_MONTH_COUNT }, (_, index) => {
    const date = addMonths(today, -index);
    return {
      label: formatDateAs(date, "MMMM YYYY"),
      filters: { month: formatDateAs(date, "YYYY-MM") },
    };
  });
}

/** `listPeriods(today)` returns the { label, filters } choices of an export that covers a period. */
export const EXPORT_KINDS = {
  candidates: {
    title: "Candidates",
    subtitle: "Every profile, with its owner",
    icon: "people",
    tone: "success",
  },
  submissions: {
    title: "Submissions",
    subtitle: "Vendor, client, rate and status",
    icon: "paper-plane",
    tone: "accent",
    listPeriods: listDateRanges,
  },
  interviews: {
    title: "Interviews",
    subtitle: "Rounds and outcomes",
    icon: "calendar",
    tone: "violet",
    listPeriods: listDateRanges,
  },
  placements: {
    title: "Placements",
    subtitle: "Start and end dates",
    icon: "ribbon",
    tone: "success",
    listPeriods: listDateRanges,
  },
  rankings: {
    title: "Rankings",
    subtitle: "Points for a week or a month",
    icon: "trophy",
    tone: "warning",
    listPeriods: listRankingPeriods,
  },
  leave: {
    title: "Leave",
    subtitle: "Every request and its decision",
    icon: "sunny",
    tone: "violet",
  },
  attendance: {
    title: "Attendance",
    subtitle: "A monthly sheet for payroll",
    icon: "time",
    tone: "primary",
    listPeriods: listMonths,
  },
};
