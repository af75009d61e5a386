import { submissionResource } from "./submissionResource";

const USER = { company: { timeZone: "America/Chicago" } };
const SUBMISSION = {
  vendorName: "Kestrel IT",
  client: "Halden Bank",
  status: "submitted",
  submittedAt: "2027-03-15T05:30:00Z",
};

it.each([
  [{}, true],
  [{ vendor: "KESTREL", status: "submitted" }, true],
  [{ vendorName: "kestrel it" }, true],
  [{ client: "Halden" }, false],
  [{ status: ["rejected", "placed"] }, false],
  [{ dateFrom: "2027-03-15", dateTo: "2027-03-15" }, true],
  [{ dateTo: "2027-03-14" }, false],
  [{ isQuiet: true }, false],
])("evaluates the filters %j as %s", (filters, expected) => {
  expect(submissionResource.matchesFilters(SUBMISSION, filters, USER)).toBe(expected);
});
