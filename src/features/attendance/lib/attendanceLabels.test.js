import { describeDay, formatDistance } from "./attendanceLabels";

describe("describeDay", () => {
  const HALF_DAY = { date: "2027-02-10", leave: { type: "sick", halfDay: true } };

  it("marks an upcoming half day as leave", () => {
    expect(describeDay({ ...HALF_DAY, status: "untracked" }, "2027-02-09").label).toBe(
      "Half-day leave",
    );
  });

  it("keeps the status of a half day that was worked", () => {
    expect(describeDay({ ...HALF_DAY, status: "late" }, "2027-02-11").label).toBe("Late");
  });
});

describe("formatDistance", () => {
  it.each([
    [1001, "1,001 m"],
    [12_340, "12.3 km"],
  ])("formats %i metres as %s", (distanceM, expectedText) => {
    expect(formatDistance(distanceM)).toBe(expectedText);
  });
});
