import { addDays, createInstant, getDateString, getWeekStart } from "../../../src/helpers/time";

export const NO_ACTIVITY = { submissionCount: 0, interviewCount: 0, placementCount: 0 };

function buildCurrentWeek({ timeZone, weekStartsOn }) {
  const startDate = getWeekStart(getDateString(new Date(), timeZone), weekStartsOn);
  return {
    startDate,
    endDate: addDays(startDate, 6),
    startsAt: createInstant(startDate, "00:00", timeZone),
    endsAt: createInstant(addDays(startDate, 7), "00:00", timeZone),
  };
}

export function buildWeekTrend(user) {
  const { startDate } = buildCurrentWeek(user.company);
  return {
    kind: user.role === "support" ? "interview" : "submission",
    interval: "day",
    buckets: Array.from({ length: 7 }, (_, index) => ({
      startDate: addDays(startDate, index),
      count: 0,
    })),
  };
}

export function buildRankingRow({ id, fullName, role }, fields) {
  const standing = { rank: 1, points: 0, pointsBehind: null, rankChange: null };
  return { userId: id, fullName, role, ...standing, ...NO_ACTIVITY, ...fields };
}

function buildPeriodSummary(user) {
  return {
    ...buildCurrentWeek(user.company),
    ...NO_ACTIVITY,
    pace: null,
    targetToDate: 0,
    periodTarget: 0,
    trend: buildWeekTrend(user),
    trendTarget: 0,
    funnel: { submittedCount: 0, interviewedCount: 0, placedCount: 0 },
  };
}

const NO_ATTENDANCE = {
  checkedInCount: 0,
  onTimeCount: 0,
  lateCount: 0,
  incompleteCount: 0,
  leaveDayCount: 0,
  absentDayCount: 0,
  workedMinutes: 0,
};

export const routes = {
  "GET /rankings": ({ user }, api) => ({
    data: { ...buildCurrentWeek(user.company), rows: [buildRankingRow(api.users.bench_sales)] },
  }),
  "GET /rankings/{id}/records": () => ({ data: { results: [], next: null } }),
  "GET /insights": ({ user }) => ({ data: { ...buildPeriodSummary(user), people: [] } }),
  "GET /insights/breakdown": () => ({ data: { groups: [] } }),
  "GET /insights/{id}": ({ id }, api) => {
    const user = Object.values(api.users).find((colleague) => colleague.id === id);
    return { data: { ...buildPeriodSummary(user), user, attendance: NO_ATTENDANCE } };
  },
};
