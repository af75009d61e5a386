import { formatOfficeName, formatOfficeTime } from "./attendanceLabels";

const MINUTE_MS = 60_000;

export function hasPassed(instant, now) {
  return new Date(instant) <= now;
}

/**
 * Returns the attendance row of the current work day, or null. `savedRow` is the response to the
 * last check-in or check-out, which is newer than `today` until that has been refetched.
 */
export function getCurrentAttendance(today, savedRow, now) {
  const fetchedRow = today?.day.attendance ?? null;
  if (!savedRow || hasPassed(savedRow.workdayEndsAt, now)) return fetchedRow;
  const isFetchedRowOutdated = !fetchedRow || (savedRow.checkOutAt && !fetchedRow.checkOutAt);
  return isFetchedRowOutdated ? savedRow : fetchedRow;
}

export function getWorkedMinutes(attendance, now) {
  const elapsedMs = Math.max(now - new Date(attendance.checkInAt), 0);
  return attendance.workedMinutes ?? Math.floor(elapsedMs / MINUTE_MS);
}

/** What a user who has not checked in should know about `today`, which can be undefined. */
export function formatCheckInHint(today, office, now) {
  if (!office) return "No office yet";
  if (!today) return formatOfficeName(office.name);
  const { status, holidayName } = today.day;
  if (status === "holiday") return holidayName;
  if (status === "day_off") return "It's your day off";
  if (status === "leave") return "You're on leave today";
  const dueTime = formatOfficeTime(today.dueAt, office.timeZone);
  return hasPassed(today.dueAt, now) ? `Was due at ${dueTime}` : `On time until ${dueTime}`;
}
