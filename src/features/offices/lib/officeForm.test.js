import { LATITUDE_RULES, splitCoordinatePair } from "./officeForm";

describe("splitCoordinatePair", () => {
  it.each(["32.9, -96.95", "(32.9,-96.95) "])("splits the pasted text %j", (text) => {
    expect(splitCoordinatePair(text)).toEqual(["32.9", "-96.95"]);
  });

  it("does not split a number with a decimal comma", () => {
    expect(splitCoordinatePair("32,9")).toBeNull();
  });
});

describe("LATITUDE_RULES", () => {
  it.each(["0", "-33.8688", "17,4474"])("accepts %j", (text) => {
    expect(LATITUDE_RULES.validate(text)).toBe(true);
  });

  it.each(["", "90.1", "32.9 N"])("refuses %j", (text) => {
    expect(LATITUDE_RULES.validate(text)).toBe("Enter -90 to 90");
  });
});
