import { describePace, describeTrend, formatShare } from "./insightLabels";

describe("formatShare", () => {
  it.each([
    [0, 0, "0%"],
    [1, 400, "<1%"],
    [138, 812, "17%"],
  ])("formats %i of %i as %s", (count, total, expectedText) => {
    expect(formatShare(count, total)).toBe(expectedText);
  });
});

describe("describePace", () => {
  it("states a result for a period that has ended", () => {
    expect(describePace("behind", false).label).toBe("Missed");
  });
});

describe("describeTrend", () => {
  it("names each day and its count", () => {
    const buckets = [
      { startDate: "2027-03-15", count: 1 },
      { startDate: "2027-03-16", count: 4 },
    ];

    expect(describeTrend({ kind: "submission", interval: "day", buckets })).toBe(
      "Monday: 1 submission. Tuesday: 4 submissions",
    );
  });
});
