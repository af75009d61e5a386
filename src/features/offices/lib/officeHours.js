import { WEEKDAY_NAMES } from "../../../helpers/time";

export function isNightShift({ lateThresholdTime, workdayEndTime }) {
  return workdayEndTime < lateThresholdTime;
}

/** "Mon – Fri" for three or more consecutive days, otherwise a list. `workingDays` is sorted. */
export function formatWorkingDays(workingDays) {
  if (workingDays.length === WEEKDAY_NAMES.length) return "Every day";
  const names = workingDays.map((weekday) => WEEKDAY_NAMES[weekday].slice(0, 3));
  const isConsecutive = workingDays.at(-1) - workingDays[0] === workingDays.length - 1;
  return isConsecutive && names.length > 2 ? `${names[0]} – ${names.at(-1)}` : names.join(", ");
}
