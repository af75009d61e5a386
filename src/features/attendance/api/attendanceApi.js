import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

export const CORRECTION_RESOURCE = {
  path: "/corrections",
  queryKey: ["attendance", "corrections"],
  topics: ["attendance"],
  label: "Correction",
  canAdminCancelApproved: false,
};

/** @returns {Promise<Schemas["Attendance"]>} */
export function postCheckIn(position) {
  return httpClient.post("/attendance/check-in", position);
}

/** @returns {Promise<Schemas["Attendance"]>} */
export function postCheckOut(position) {
  return httpClient.post("/attendance/check-out", position);
}

/** @returns {Promise<Schemas["AttendanceToday"]>} */
export function fetchAttendanceToday() {
  return httpClient.get("/attendance/today");
}

/** @returns {Promise<Schemas["AttendanceCalendar"]>} */
export function fetchCalendar(params) {
  return httpClient.get("/attendance/calendar", { params });
}

/** @returns {Promise<Schemas["TeamDay"]>} */
export function fetchTeamDay(params) {
  return httpClient.get("/attendance/team-day", { params });
}

/** @returns {Promise<Schemas["PaginatedTeamMemberTotalsList"]>} */
export function fetchTeamMonthPage(params) {
  return httpClient.get("/attendance/team-month", { params });
}
