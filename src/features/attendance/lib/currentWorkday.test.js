import { formatCheckInHint, getCurrentAttendance } from "./currentWorkday";

const OPEN_ROW = { checkOutAt: null, workdayEndsAt: "2027-02-10T06:00:00Z" };
const CLOSED_ROW = { ...OPEN_ROW, checkOutAt: "2027-02-10T00:30:00Z" };

describe("getCurrentAttendance", () => {
  it("prefers a saved check-out to a fetched open row", () => {
    const today = { day: { attendance: OPEN_ROW } };

    expect(getCurrentAttendance(today, CLOSED_ROW, new Date("2027-02-10T00:31Z"))).toBe(CLOSED_ROW);
  });

  it("drops a saved row once its work day has ended", () => {
    expect(getCurrentAttendance(undefined, OPEN_ROW, new Date("2027-02-10T06:00Z"))).toBeNull();
  });
});

describe("formatCheckInHint", () => {
  it.each([
    ["2027-02-09T15:59Z", "On time until 10:00 AM CT"],
    ["2027-02-09T16:01Z", "Was due at 10:00 AM CT"],
  ])("gives the office's time on a device in another zone at %s", (instant, expectedHint) => {
    const today = { day: { status: "not_due" }, dueAt: "2027-02-09T16:00:00Z" };

    expect(formatCheckInHint(today, { timeZone: "America/Chicago" }, new Date(instant))).toBe(
      expectedHint,
    );
  });
});
