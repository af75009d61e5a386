import { formatHotlistLine } from "./hotlistText";

const CANDIDATE = {
  fullName: "Wei Chen",
  jobTitle: "",
  skills: ["Python", "Spark"],
  experienceYears: 6,
  visa: "H1B",
  location: "Edison, NJ",
  relocate: false,
  availableFrom: null,
  rate: 62,
};

function formatLine(fields, includeRate = false) {
  return formatHotlistLine({ ...CANDIDATE, ...fields }, { includeRate });
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-03-11T18:00Z") }));

it("omits the full name and the rate by default", () => {
  expect(formatLine({})).toBe(
    "W.C. | Python, Spark | 6 yrs | H1B | Edison, NJ | Relocation: No | Available now",
  );
});

it("ends with the rate when includeRate is true", () => {
  expect(formatLine({}, true)).toMatch(/Available now \| \$62\/hr$/);
});

it("puts the job title after the initials", () => {
  expect(formatLine({ jobTitle: "Data Engineer" })).toMatch(/^W\.C\. \| Data Engineer \| Python/);
});

it("shows a future availability date unshifted west of UTC", () => {
  expect(formatLine({ availableFrom: "2027-05-01" })).toMatch(/Available May 1$/);
});

it("replaces a line break inside a field with a space", () => {
  expect(formatLine({ location: "Edison,\nNJ" })).toContain("Edison, NJ");
});
