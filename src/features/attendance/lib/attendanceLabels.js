import { formatNumber, joinParts } from "../../../helpers/format";
import { formatDate, formatDateAs, formatTime } from "../../../helpers/time";
import { describeTimeZone } from "../../../helpers/timeZones";
import { LEAVE_TYPES } from "../../leave";

// The calendar tints the statuses that have `isMarked`.
export const DAY_STATUSES = {
  present: { label: "On time", tone: "success", icon: "checkmark-circle", isMarked: true },
  late: { label: "Late", tone: "warning", icon: "alarm", isMarked: true },
  incomplete: { label: "Incomplete", tone: "danger", icon: "alert-circle", isMarked: true },
  absent: { label: "Absent", tone: "neutral", icon: "close-circle", isMarked: true },
  leave: { label: "Leave", tone: "violet", icon: "sunny", isMarked: true },
  holiday: { label: "Holiday", tone: "accent", icon: "flag", isMarked: true },
  day_off: { label: "Day off", tone: "neutral", icon: "cafe" },
  not_checked_in: { label: "Not in", tone: "danger", icon: "time" },
  not_due: { label: "Not due", tone: "neutral", icon: "time" },
  untracked: { label: "No record", tone: "neutral", icon: "calendar" },
};

export const CORRECTION_KINDS = {
  missed_check_in: { title: "Missed check-in", label: "Check-in", icon: "log-in", tone: "accent" },
  missed_check_out: {
    title: "Missed check-out",
    label: "Check-out",
    icon: "log-out",
    tone: "primary",
  },
  remote_day: { title: "Remote day", label: "Remote", icon: "home", tone: "violet" },
};

/** Returns the entry of DAY_STATUSES for `day`, refined for a day that is still to be worked. */
export function describeDay({ date, status, leave }, currentDate) {
  const description = DAY_STATUSES[status];
  if (leave && !description.isMarked) return { ...DAY_STATUSES.leave, label: "Half-day leave" };
  const isUpcoming = status === "untracked" && date > currentDate;
  return isUpcoming ? { ...description, label: "Working day" } : description;
}

export function formatDuration(minuteCount) {
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount > 0 ? `${hourCount}h ${minuteCount % 60}m` : `${minuteCount}m`;
}

export function formatDistance(distanceM) {
  // The largest radius is 1,000 m, so a distance just outside it stays in metres.
  if (distanceM < 2000) return `${formatNumber(distanceM)} m`;
  return `${(distanceM / 1000).toLocaleString("en-US", { maximumFractionDigits: 1 })} km`;
}

export function formatOfficeName(name) {
  return /\boffice\b/i.test(name) ? name : `${name} office`;
}

/** The time at the office, with its zone when the device's clock shows another time. */
export function formatOfficeTime(instant, timeZone) {
  const time = formatTime(instant, timeZone);
  return time === formatTime(instant) ? time : `${time} ${describeTimeZone(timeZone).abbreviation}`;
}

/** "Wed, Mar 10". */
export function formatWorkDate(date) {
  return `${formatDateAs(date, "ddd")}, ${formatDate(date)}`;
}

export function formatDayLeave({ type, halfDay }) {
  return joinParts(LEAVE_TYPES[type].title, halfDay && "half day");
}

function formatAttendanceTimes({ checkInAt, checkOutAt, timeZone, status }) {
  const checkInTime = formatTime(checkInAt, timeZone);
  if (checkOutAt) return `${checkInTime} – ${formatTime(checkOutAt, timeZone)}`;
  return joinParts(`In ${checkInTime}`, status === "incomplete" && "no check-out");
}

/** One line about a day, or the empty string when its status says everything. */
export function formatDaySummary({ attendance, leave, holidayName }) {
  return joinParts(
    attendance && formatAttendanceTimes(attendance),
    attendance?.isCorrected && (attendance.isRemote ? "remote" : "corrected"),
    attendance?.isCheckOutOutsideRadius &&
      `out ${formatDistance(attendance.checkOutDistanceM)} away`,
    leave && formatDayLeave(leave),
    holidayName,
  );
}
