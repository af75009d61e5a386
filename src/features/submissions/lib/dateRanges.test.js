import { formatDateFilter, listDatePresets } from "./dateRanges";

it.each([
  ["2028-03-13", "2028-03-19", "This week"],
  ["2028-03-06", "2028-03-12", "Last week"],
  ["2028-03-01", "2028-03-31", "This month"],
  ["2028-02-01", "2028-02-29", "Last month"],
  ["2020-02-01", "2020-02-10", "Feb 1 – 10, 2020"],
  ["2020-02-01", undefined, "Since Feb 1, 2020"],
])("labels %s to %s as %s", (dateFrom, dateTo, expectedLabel) => {
  const presets = listDatePresets("2028-03-19", 1);

  expect(formatDateFilter({ dateFrom, dateTo }, presets)).toBe(expectedLabel);
});
