import { parseDecimal } from "../../../helpers/formRules";
import { DEFAULT_WORKING_DAYS } from "../../../helpers/time";

const COORDINATE_PATTERN = /^[-+]?\d+([.,]\d+)?$/;
const COORDINATE_PAIR_PATTERN = /^\(?(-?\d+\.\d+)\s*,\s*(-?\d+\.\d+)\)?$/;

function createCoordinateRules(limit) {
  return {
    validate: (text) =>
      (COORDINATE_PATTERN.test(text.trim()) && Math.abs(parseDecimal(text)) <= limit) ||
      `Enter -${limit} to ${limit}`,
  };
}

export const LATITUDE_RULES = createCoordinateRules(90);
export const LONGITUDE_RULES = createCoordinateRules(180);
export const RADIUS_RULES = {
  validate: (text) =>
    (/^\d+$/.test(text.trim()) && Number(text) >= 50 && Number(text) <= 1000) ||
    "Enter a radius from 50 to 1000 m",
};

/** Returns [latitude, longitude] as text when `text` is a pair copied from a maps app, or null. */
export function splitCoordinatePair(text) {
  return text.trim().match(COORDINATE_PAIR_PATTERN)?.slice(1) ?? null;
}

export function getOfficeFormValues(office) {
  return {
    name: office.name ?? "",
    lat: String(office.lat ?? ""),
    lng: String(office.lng ?? ""),
    radiusM: String(office.radiusM ?? 100),
    timeZone: office.timeZone,
    lateThresholdTime: office.lateThresholdTime?.slice(0, 5) ?? "10:00",
    workdayEndTime: office.workdayEndTime?.slice(0, 5) ?? "23:59",
    workingDays: office.workingDays ?? DEFAULT_WORKING_DAYS,
    holidays: office.holidays ?? [],
  };
}

export function getOfficeFields(formValues) {
  return {
    ...formValues,
    lat: parseDecimal(formValues.lat),
    lng: parseDecimal(formValues.lng),
    radiusM: Number(formValues.radiusM),
    holidays: formValues.holidays.map(({ date, name }) => ({ date, name })),
  };
}
