import { getCalendars } from "expo-localization";
import { assert, constantFrom, integer, property } from "fast-check";

import {
  createInstant,
  formatDateRange,
  formatTime,
  getDateString,
  getWallTime,
  getWeekStart,
} from "./time";

/**
 * Reproduces formatToParts of Hermes 250829098.0.17 on iOS, which splits a zone name such as
 * GMT+5:30 at its punctuation and labels the pieces with unrelated field types.
 */
function mockHermesFormatToParts() {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  function splitZoneName(part) {
    if (part.type !== "timeZoneName") return part;
    const [name, ...numbers] = part.value.split(/\W/);
    return [
      { ...part, value: name },
      ...numbers.map((value) => ({ type: "minute", value })).slice(0, 1),
    ];
  }
  jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts").mockImplementation(function (date) {
    return formatToParts.call(this, date).flatMap(splitZoneName);
  });
}

describe("zone conversion with the formatToParts of Hermes on iOS", () => {
  beforeAll(mockHermesFormatToParts);

  it.each([
    ["America/Los_Angeles", "2027-11-08T18:00Z", "2027-11-08", "10:00"],
    ["America/New_York", "2027-11-08T18:00Z", "2027-11-08", "13:00"],
    ["Asia/Kolkata", "2027-11-08T18:00Z", "2027-11-08", "23:30"],
    ["Asia/Kolkata", "2027-11-08T18:30Z", "2027-11-09", "00:00"],
    ["America/Phoenix", "2027-07-14T22:00Z", "2027-07-14", "15:00"],
    ["Asia/Kolkata", "2027-07-14T22:00Z", "2027-07-15", "03:30"],
    ["Asia/Manila", "2027-07-14T22:00Z", "2027-07-15", "06:00"],
  ])("in %s, shows %s as %s %s", (timeZone, instant, expectedDate, expectedTime) => {
    expect(getDateString(instant, timeZone)).toBe(expectedDate);
    expect(getWallTime(instant, timeZone)).toBe(expectedTime);
  });

  it("creates an instant in a zone with a half-hour offset", () => {
    expect(createInstant("2027-11-08", "23:30", "Asia/Kolkata")).toBe("2027-11-08T18:00:00.000Z");
  });
});

describe("createInstant", () => {
  afterEach(() => jest.useRealTimers());

  it("uses the offset of the chosen date, not of the current one", () => {
    jest.useFakeTimers({ now: new Date("2027-11-01T17:00Z") });

    expect(createInstant("2027-11-08", "10:00", "America/Los_Angeles")).toBe(
      "2027-11-08T18:00:00.000Z",
    );
  });

  it("returns null for a time that a clock change skips", () => {
    expect(createInstant("2027-03-14", "02:30", "America/New_York")).toBeNull();
  });

  it("returns the earlier instant of a time that a clock change repeats", () => {
    expect(createInstant("2027-11-07", "01:30", "America/New_York")).toBe(
      "2027-11-07T05:30:00.000Z",
    );
  });

  it("accepts every wall time that an instant has", () => {
    const timeZones = constantFrom(
      "America/Chicago",
      "Asia/Kolkata",
      "Europe/London",
      "Pacific/Honolulu",
    );
    const timestamps = integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
    const roundTrip = property(timestamps, timeZones, (timestamp, timeZone) => {
      const getWallClock = (instant) => [
        getDateString(instant, timeZone),
        getWallTime(instant, timeZone),
      ];
      const wallClock = getWallClock(new Date(timestamp));

      expect(getWallClock(createInstant(...wallClock, timeZone))).toEqual(wallClock);
    });
    assert(roundTrip, { seed: 1, numRuns: 200 });
  });
});

describe("dates", () => {
  it.each([
    [0, "2027-03-14"],
    [1, "2027-03-15"],
  ])("with weekStartsOn %i, the week of March 16 starts on %s", (weekStartsOn, expected) => {
    expect(getWeekStart("2027-03-16", weekStartsOn)).toBe(expected);
  });

  it("names both years of a range that spans two", () => {
    expect(formatDateRange("2026-12-30", "2027-01-02")).toBe("Dec 30, 2026 – Jan 2, 2027");
  });
});

describe("device calendar", () => {
  beforeAll(() => jest.useFakeTimers());
  afterAll(() => jest.useRealTimers());
  beforeEach(() => {
    jest.advanceTimersByTime(60_000);
    getCalendars.mockClear();
  });

  it("is read once for consecutive times", () => {
    formatTime("2027-07-14T22:00Z");
    formatTime("2027-07-14T23:00Z");

    expect(getCalendars).toHaveBeenCalledTimes(1);
  });

  it("is read again after the 24-hour setting changes", () => {
    formatTime("2027-07-14T22:00Z");
    getCalendars.mockReturnValueOnce([{ uses24hourClock: true }]);

    jest.advanceTimersByTime(2000);

    expect(formatTime("2027-07-14T22:00Z")).toBe("15:00");
  });
});
