import {
  formatDate,
  formatTime,
  getDateString,
  getDeviceTimeZone,
  getWallTime,
} from "../../../helpers/time";
import { describeTimeZone } from "../../../helpers/timeZones";

const MINUTE_MS = 60_000;

export function hasStarted({ startsAt }, now) {
  return new Date(startsAt) < now;
}

/** Returns "upcoming", "current" or "ended" for an open interview, and otherwise "closed". */
export function getInterviewPhase(interview, now) {
  if (interview.outcome !== "scheduled") return "closed";
  if (!hasStarted(interview, now)) return "upcoming";
  const endTimestamp = Date.parse(interview.startsAt) + interview.durationMinutes * MINUTE_MS;
  return now.getTime() < endTimestamp ? "current" : "ended";
}

/** "10:00 AM PT". */
export function formatZoneTime(instant, timeZone) {
  return `${formatTime(instant, timeZone)} ${describeTimeZone(timeZone).abbreviation}`;
}

/**
 * Returns the start as `zoneTime` in the interview's zone and as `deviceTime`, which is null when
 * it is the same. When the two dates differ, both texts include theirs.
 */
export function describeStartTime(
  { startsAt, timeZone },
  { includesDate = false, deviceTimeZone = getDeviceTimeZone() } = {},
) {
  const isSameDate = getDateString(startsAt, timeZone) === getDateString(startsAt, deviceTimeZone);
  const isSameTime = getWallTime(startsAt, timeZone) === getWallTime(startsAt, deviceTimeZone);

  function formatStart(zone, hasDate) {
    const time = formatZoneTime(startsAt, zone);
    return hasDate ? `${formatDate(getDateString(startsAt, zone))}, ${time}` : time;
  }

  return {
    zoneTime: formatStart(timeZone, includesDate || !isSameDate),
    deviceTime: isSameDate && isSameTime ? null : formatStart(deviceTimeZone, !isSameDate),
  };
}

/** "45 min", "1 hr" or "1 hr 30 min". */
export function formatDuration(durationMinutes) {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  return [hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`].filter(Boolean).join(" ");
}
