import { formatOrdinal, formatShortName, formatStanding } from "./rankingLabels";

describe("formatOrdinal", () => {
  it.each(["1st", "2nd", "3rd", "4th", "11th", "12th", "21st", "113th", "122nd"])(
    "formats %s",
    (expectedText) => {
      expect(formatOrdinal(parseInt(expectedText, 10))).toBe(expectedText);
    },
  );
});

describe("formatShortName", () => {
  it.each([
    ["Priya Nair", "Priya N."],
    ["Maria de la Cruz", "Maria C."],
    ["Sukarno", "Sukarno"],
  ])("shortens %s to %s", (fullName, expectedText) => {
    expect(formatShortName(fullName)).toBe(expectedText);
  });
});

describe("formatStanding", () => {
  const counts = { submissionCount: 1, interviewCount: 0, placementCount: 0 };

  it.each([
    [{ rank: 1, pointsBehind: null }, "Rank 1 · In the lead"],
    [{ rank: 2, pointsBehind: 0 }, "Rank 2 · Tied with 1st"],
    [{ rank: 4, pointsBehind: 2 }, "Rank 4 · 2 pts behind 3rd"],
    [{ rank: 1, pointsBehind: null, submissionCount: 0 }, "Not ranked yet"],
  ])("describes %o", (fields, expectedText) => {
    expect(formatStanding({ ...counts, ...fields })).toBe(expectedText);
  });
});
