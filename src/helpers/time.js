// The only module that converts between instants, dates and time zones.
// An instant is an ISO 8601 string or a Date, a date is YYYY-MM-DD, and a wall time is HH:mm.
// A `timeZone` parameter defaults to the device's zone.
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone";
import utc from "dayjs/plugin/utc";
import { getCalendars } from "expo-localization";

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_FORMAT = "YYYY-MM-DD";

export function getDeviceTimeZone() {
  return getCalendars()[0].timeZone;
}

function convertToZone(instant, timeZone) {
  return timeZone ? dayjs(instant).tz(timeZone) : dayjs(instant);
}

export function getDateString(instant = new Date(), timeZone = undefined) {
  return convertToZone(instant, timeZone).format(DATE_FORMAT);
}

export function getWallTime(instant = new Date(), timeZone = undefined) {
  return convertToZone(instant, timeZone).format("HH:mm");
}

/** Returns the instant of `wallTime` on `date`, or null when a clock change skips that time. */
export function createInstant(date, wallTime, timeZone = undefined) {
  const text = `${date}T${wallTime}`;
  const instant = (timeZone ? dayjs.tz(text, timeZone) : dayjs(text)).toISOString();
  return getWallTime(instant, timeZone) === wallTime ? instant : null;
}

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, "day").format(DATE_FORMAT);
}

export function addMonths(date, monthCount) {
  return dayjs.utc(date).add(monthCount, "month").format(DATE_FORMAT);
}

export function countDaysBetween(startDate, endDate) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), "day");
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return dayjs.utc(date).day();
}

export function getWeekStart(date, weekStartsOn) {
  return addDays(date, -((getWeekday(date) - weekStartsOn + 7) % 7));
}

export function getMonthStart(date) {
  return dayjs.utc(date).startOf("month").format(DATE_FORMAT);
}

/** Formats `date` with a dayjs `pattern`. */
export function formatDateAs(date, pattern) {
  return dayjs.utc(date).format(pattern);
}

function getYearSuffix(date) {
  return dayjs.utc(date).year() === dayjs().year() ? "" : ", YYYY";
}

/** "Mar 9", with the year when it is not the current one. */
export function formatDate(date) {
  return formatDateAs(date, `MMM D${getYearSuffix(date)}`);
}

export function formatFullDate(date) {
  return formatDateAs(date, "MMM D, YYYY");
}

/** "Mar 22 – 24" for the inclusive range. */
export function formatDateRange(startDate, endDate) {
  if (startDate === endDate) return formatDate(startDate);
  if (!dayjs.utc(startDate).isSame(dayjs.utc(endDate), "year")) {
    return `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`;
  }
  const endPattern = getMonthStart(startDate) === getMonthStart(endDate) ? "D" : "MMM D";
  const endText = formatDateAs(endDate, endPattern + getYearSuffix(endDate));
  return `${formatDateAs(startDate, "MMM D")} – ${endText}`;
}

/** "Today", "Tomorrow", "Yesterday" or "Tuesday, Mar 9". */
export function formatDayHeading(date, today = getDateString()) {
  const relativeName = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" }[
    countDaysBetween(today, date)
  ];
  return relativeName ?? `${formatDateAs(date, "dddd")}, ${formatDate(date)}`;
}

export function isClock24Hour() {
  return Boolean(getCalendars()[0].uses24hourClock);
}

/** Formats HH:mm or HH:mm:ss in the device's 12- or 24-hour style. */
export function formatWallTime(wallTime) {
  return dayjs.utc(`2000-01-01T${wallTime}`).format(isClock24Hour() ? "HH:mm" : "h:mm A");
}

export function formatTime(instant, timeZone = undefined) {
  return formatWallTime(getWallTime(instant, timeZone));
}

/** "Mar 9, 2:30 PM". */
export function formatDateTime(instant, timeZone = undefined) {
  return `${formatDate(getDateString(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}

/** "Now", "12m", "3h", "2d", or the date after a week. */
export function formatAge(instant) {
  const getAge = (unit) => dayjs().diff(instant, unit);
  if (getAge("minute") < 1) return "Now";
  if (getAge("hour") < 1) return `${getAge("minute")}m`;
  if (getAge("day") < 1) return `${getAge("hour")}h`;
  if (getAge("week") < 1) return `${getAge("day")}d`;
  return formatDate(getDateString(instant));
}
