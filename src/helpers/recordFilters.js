import { getDateString } from "./time";

/** Whether `record` matches each set filter in `fieldNames`. A filter is a value or an array. */
export function matchesFieldFilters(record, filters, fieldNames) {
  return fieldNames.every(
    (name) => !filters[name] || [filters[name]].flat().includes(record[name]),
  );
}

/** Whether the date of `instant` in `timeZone` is within the inclusive, optional bounds. */
export function isInDateRange(instant, { dateFrom, dateTo }, timeZone) {
  if (!dateFrom && !dateTo) return true;
  const date = getDateString(instant, timeZone);
  return (!dateFrom || date >= dateFrom) && (!dateTo || date <= dateTo);
}
