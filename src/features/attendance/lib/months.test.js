import { splitIntoWeeks } from "./months";

const FEBRUARY_DAYS = Array.from({ length: 28 }, (_, index) => ({
  date: `2027-02-${String(index + 1).padStart(2, "0")}`,
}));

describe("splitIntoWeeks", () => {
  it("adds no padding to a month that fills whole weeks", () => {
    expect(splitIntoWeeks(FEBRUARY_DAYS, 1).flat()).toEqual(FEBRUARY_DAYS);
  });

  it("pads the first and last week when the week starts on Sunday", () => {
    expect(splitIntoWeeks(FEBRUARY_DAYS, 0).flat()).toEqual([
      null,
      ...FEBRUARY_DAYS,
      ...Array(6).fill(null),
    ]);
  });
});
