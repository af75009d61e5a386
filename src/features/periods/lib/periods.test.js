import { formatPeriod, getPeriodStart } from "./periods";

describe("getPeriodStart", () => {
  it.each([
    ["week", 0, "2027-03-29"],
    ["week", -3, "2027-03-08"],
    ["month", -1, "2027-02-01"],
    ["quarter", 0, "2027-01-01"],
    ["quarter", -1, "2026-10-01"],
  ])("starts the %s at offset %i from March 31 on %s", (unit, offset, expectedDate) => {
    expect(getPeriodStart({ unit, offset }, "2027-03-31", 1)).toBe(expectedDate);
  });

  it("starts a week on the company's first weekday", () => {
    expect(getPeriodStart({ unit: "week", offset: 0 }, "2027-03-16", 0)).toBe("2027-03-14");
  });
});

describe("formatPeriod", () => {
  it("numbers a quarter within its year", () => {
    expect(formatPeriod("quarter", "2026-10-01")).toBe("Q4 2026");
  });
});
