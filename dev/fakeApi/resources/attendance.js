import {
  addDays,
  addMonths,
  countDaysBetween,
  getDateString,
  getMonthStart,
} from "../../../src/helpers/time";
import { buildRequestFields, createPendingCountRoute } from "../reviewedRequests";
import { buildRowMetadata } from "../tableRoutes";

function getInstantAfter(hourCount) {
  return new Date(Date.now() + hourCount * 3_600_000).toISOString();
}

function buildDay(date, user, api) {
  const attendance =
    api.tables.attendance.find((row) => row.userId === user.id && row.workDate === date) ?? null;
  const status = attendance?.status ?? "untracked";
  return { date, status, attendance, leave: null, holidayName: null };
}

function buildToday(user, api) {
  return {
    day: buildDay(getDateString(), user, api),
    dueAt: getInstantAfter(1),
    endsAt: getInstantAfter(12),
  };
}

function buildCalendar({ user, params }, api) {
  const startDate = params.month ? `${params.month}-01` : getMonthStart(getDateString());
  const length = countDaysBetween(startDate, addMonths(startDate, 1));
  return {
    user: { id: user.id, fullName: user.fullName, role: user.role, officeName: "Dallas" },
    timeZone: "America/Chicago",
    currentDate: getDateString(),
    days: Array.from({ length }, (_, index) => buildDay(addDays(startDate, index), user, api)),
    totals: {
      checkedInCount: 0,
      onTimeCount: 0,
      lateCount: 0,
      incompleteCount: 0,
      leaveDayCount: 0,
      absentDayCount: 0,
      workedMinutes: 0,
    },
    pendingCorrectionDates: [],
  };
}

export const tables = {
  attendance: (fields, user) => ({
    ...buildRowMetadata(user),
    userId: user.id,
    officeId: user.officeId,
    timeZone: "America/Chicago",
    workDate: getDateString(),
    workdayEndsAt: getInstantAfter(12),
    checkInAt: getInstantAfter(0),
    checkOutAt: null,
    isLate: false,
    status: "present",
    workedMinutes: null,
    ...fields,
  }),
  corrections: (fields, user) => ({
    ...buildRequestFields(user),
    kind: "remote_day",
    workDate: getDateString(),
    timeZone: "America/Chicago",
    checkInAt: getInstantAfter(0),
    checkOutAt: null,
    recordedCheckInAt: null,
    recordedCheckOutAt: null,
    ...fields,
  }),
};

export const routes = {
  ...createPendingCountRoute("corrections"),
  "GET /attendance/today": ({ user }, api) => ({ data: buildToday(user, api) }),
  "GET /attendance/calendar": (request, api) => ({ data: buildCalendar(request, api) }),
  "POST /attendance/check-in": ({ user }, api) => ({
    status: 201,
    data: api.insertRow("attendance", {}, user),
  }),
  "POST /attendance/check-out": ({ user }, api) => {
    const { attendance } = buildToday(user, api).day;
    return {
      data: Object.assign(attendance, { checkOutAt: getInstantAfter(0), workedMinutes: 0 }),
    };
  },
};

export function buildHomeFields({ user }, api) {
  const adminFields = user.role === "admin" && {
    checkedInCount: api.tables.attendance.length,
    lateCount: 0,
    onLeaveCount: 0,
    notCheckedIn: [],
    pendingLeaveCount: 0,
    oldestPendingLeaveAt: null,
    pendingCorrectionCount: 0,
  };
  return { attendanceToday: buildToday(user, api), ...adminFields };
}
