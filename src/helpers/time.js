// The only module that converts between instants, dates and time zones.
// An instant is an ISO 8601 string or a Date, a date is YYYY-MM-DD, and a wall time is HH:mm.
// A `timeZone` parameter defaults to the device's zone.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";
import { getCalendars } from "expo-localization";

dayjs.extend(utc);

const DATE_FORMAT = "YYYY-MM-DD";
const DAY_MS = 86_400_000;
const DEVICE_CALENDAR_MAX_AGE_MS = 2000;

const formattersByTimeZone = new Map();
let deviceCalendar = { readAt: -Infinity };

function isLocale24Hour() {
  return !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12;
}

/** Caches getCalendars(), a synchronous native call, so that a list row does not repeat it. */
function getDeviceCalendar() {
  const now = Date.now();
  if (Math.abs(now - deviceCalendar.readAt) >= DEVICE_CALENDAR_MAX_AGE_MS) {
    const [{ timeZone, uses24hourClock }] = getCalendars();
    deviceCalendar = { timeZone, is24Hour: uses24hourClock ?? isLocale24Hour(), readAt: now };
  }
  return deviceCalendar;
}

export function getDeviceTimeZone() {
  return getDeviceCalendar().timeZone;
}

function getZoneFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

/**
 * Returns the wall time of `timestamp` in `timeZone`, to the minute, as a UTC timestamp.
 *
 * dayjs's timezone plugin is wrong on iOS for zones named like GMT+5:30: Hermes's formatToParts
 * labels the digits of that name as time fields. format() without a zone name is not affected.
 */
function getWallTimestamp(timestamp, timeZone) {
  const text = getZoneFormatter(timeZone).format(timestamp);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // With hour12 false, some engines write midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

function convertToZone(instant, timeZone) {
  if (!timeZone) return dayjs(instant);
  return dayjs.utc(getWallTimestamp(dayjs(instant).valueOf(), timeZone));
}

export function getDateString(instant = new Date(), timeZone = undefined) {
  return convertToZone(instant, timeZone).format(DATE_FORMAT);
}

export function getWallTime(instant = new Date(), timeZone = undefined) {
  return convertToZone(instant, timeZone).format("HH:mm");
}

/**
 * Returns the instant of `wallTime` on `date`: null when a clock change skips that time, and the
 * earlier instant when a clock change repeats it.
 */
export function createInstant(date, wallTime, timeZone = getDeviceTimeZone()) {
  const wallTimestamp = dayjs.utc(`${date}T${wallTime}`).valueOf();
  // The UTC offsets of a day before and a day after are the only ones that can apply.
  const timestamp = [wallTimestamp - DAY_MS, wallTimestamp + DAY_MS]
    .map((sample) => wallTimestamp - (getWallTimestamp(sample, timeZone) - sample))
    .find((estimate) => getWallTimestamp(estimate, timeZone) === wallTimestamp);
  return timestamp === undefined ? null : new Date(timestamp).toISOString();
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

export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];

export const DEFAULT_WORKING_DAYS = [1, 2, 3, 4, 5];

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

/** Returns the first and last date of the month of `date`, as a list's date filters. */
export function getMonthRange(date) {
  const dateFrom = getMonthStart(date);
  return { dateFrom, dateTo: addDays(addMonths(dateFrom, 1), -1) };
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
  return getDeviceCalendar().is24Hour;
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
