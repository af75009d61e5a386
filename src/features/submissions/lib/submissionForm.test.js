import {
  getEditFormValues,
  getRecentJobValues,
  getSubmittedAt,
  validateSubmittedAt,
} from "./submissionForm";

const TIME_ZONE = "America/Chicago";

it("reads the chosen date and time in company time", () => {
  const formValues = { submittedDate: "2026-03-31", submittedTime: "23:30" };

  expect(getSubmittedAt(formValues, TIME_ZONE)).toBe("2026-04-01T04:30:00.000Z");
});

it("keeps a rate of zero in the edit form", () => {
  const submission = { rate: 0, submittedAt: "2026-04-01T04:30:00Z" };

  expect(getEditFormValues(submission, TIME_ZONE).rate).toBe("0");
});

it.each([
  [null, "02:30", true],
  ["2026-03-08", "03:30", true],
  ["2026-03-08", "02:30", "That time doesn't exist, because the clocks change that night"],
  ["2999-01-01", "09:00", "This can't be in the future"],
])("validates %s %s as %s", (submittedDate, submittedTime, expected) => {
  expect(validateSubmittedAt({ submittedDate, submittedTime }, TIME_ZONE)).toBe(expected);
});

it.each([
  ["Data Engineer", "Data Engineer"],
  ["", "Java Lead"],
])("fills a recent job for a candidate titled %j with the title %j", (jobTitle, expected) => {
  expect(getRecentJobValues({ jobTitle: "Java Lead" }, { jobTitle }).jobTitle).toBe(expected);
});
