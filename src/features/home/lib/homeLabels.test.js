import { formatGreeting, formatTargetProgress } from "./homeLabels";

describe("formatGreeting", () => {
  it.each([
    ["01:30", "Good evening, Maya"],
    ["11:59", "Good morning, Maya"],
    ["12:00", "Good afternoon, Maya"],
    ["17:00", "Good evening, Maya"],
  ])("greets at %s with %s", (wallTime, expectedText) => {
    expect(formatGreeting("Maya Iyer", wallTime, 25)).toBe(expectedText);
  });

  it("uses the short form when the greeting exceeds maxLength", () => {
    expect(formatGreeting("Venkatanarayana Rao", "09:00", 25)).toBe("Hi, Venkatanarayana");
  });
});

describe("formatTargetProgress", () => {
  it.each([
    [18, "7 to go"],
    [25, "Target reached"],
    [27, "2 over target"],
  ])("describes %i of 25 as %s", (count, expectedText) => {
    expect(formatTargetProgress(count, 25)).toBe(expectedText);
  });
});
