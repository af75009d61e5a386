import { buildEmailUrl, buildPhoneUrl } from "./contactUrls";

it.each([
  ["+1 (214) 555-0100", "tel:+12145550100"],
  ["Cell: 214.555.0100 ext. 12", "tel:2145550100"],
  ["214-555-0100 / 214-555-0101", "tel:2145550100"],
])("dials %s as %s", (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

it("encodes characters that would add a mail header", () => {
  expect(buildEmailUrl("a?bcc=b@example.com")).toBe("mailto:a%3Fbcc%3Db@example.com");
});
