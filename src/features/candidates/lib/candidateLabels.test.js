import { formatVisaWarning } from "./candidateLabels";

describe("formatVisaWarning", () => {
  const formatWarning = (visaExpiresOn, status = "available") =>
    formatVisaWarning({ status, visaExpiresOn }, "2027-03-16");

  it.each([
    ["2027-03-15", "Visa expired Mar 15"],
    ["2027-03-16", "Visa expires Mar 16"],
    ["2027-06-14", "Visa expires Jun 14"],
  ])("warns about %s", (visaExpiresOn, expectedText) => {
    expect(formatWarning(visaExpiresOn)).toContain(expectedText);
  });

  it("returns null for a date over 90 days away", () => {
    expect(formatWarning("2027-06-15")).toBeNull();
  });

  it("returns null for an inactive candidate", () => {
    expect(formatWarning("2027-03-15", "inactive")).toBeNull();
  });
});
