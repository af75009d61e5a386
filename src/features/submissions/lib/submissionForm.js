import { getServerNow } from "../../../api/serverClock";
import { parseDecimal } from "../../../helpers/formRules";
import { createInstant, getDateString, getWallTime } from "../../../helpers/time";
import { DIRECT_CLIENT } from "../../requirements";

// `submittedDate` and `submittedTime` are in the company's `timeZone`. A null date means now.

const EMPTY_JOB_VALUES = {
  requirementId: null,
  vendorName: "",
  vendorContact: "",
  client: "",
  jobLocation: "",
};

/** Returns the form values of a recent job, a requirement or a submission. */
function getJobValues({ vendorName, vendorContact = "", client, jobTitle, jobLocation }) {
  return { vendorName: vendorName || DIRECT_CLIENT, vendorContact, client, jobTitle, jobLocation };
}

export function getRecentJobValues(job, candidate) {
  return { ...getJobValues(job), jobTitle: candidate?.jobTitle || job.jobTitle };
}

export function getRequirementValues(requirement) {
  return { ...getJobValues(requirement), requirementId: requirement.id };
}

export function getCandidateValues(candidate) {
  return { jobTitle: candidate?.jobTitle ?? "", rate: String(candidate?.rate ?? "") };
}

export function getNewFormValues({ candidate = null, requirement }, timeZone) {
  return {
    candidate,
    ...getCandidateValues(candidate),
    ...(requirement ? getRequirementValues(requirement) : EMPTY_JOB_VALUES),
    submittedDate: null,
    submittedTime: getWallTime(getServerNow(), timeZone),
  };
}

export function getEditFormValues(submission, timeZone) {
  return {
    ...getJobValues(submission),
    requirementId: submission.requirementId ?? null,
    rate: String(submission.rate ?? ""),
    submittedDate: getDateString(submission.submittedAt, timeZone),
    submittedTime: getWallTime(submission.submittedAt, timeZone),
  };
}

export function getSubmittedAt({ submittedDate, submittedTime }, timeZone) {
  if (!submittedDate) return getServerNow().toISOString();
  return createInstant(submittedDate, submittedTime, timeZone);
}

/** Returns true, or the error message. */
export function validateSubmittedAt(formValues, timeZone) {
  const submittedAt = getSubmittedAt(formValues, timeZone);
  if (!submittedAt) return "That time doesn't exist, because the clocks change that night";
  return new Date(submittedAt) <= getServerNow() || "This can't be in the future";
}

export function getSubmissionFields(formValues, timeZone) {
  return {
    ...getJobValues(formValues),
    requirementId: formValues.requirementId,
    rate: parseDecimal(formValues.rate),
    submittedAt: getSubmittedAt(formValues, timeZone),
  };
}
