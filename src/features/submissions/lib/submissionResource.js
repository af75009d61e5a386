import { joinParts } from "../../../helpers/format";
import { isInDateRange, matchesFieldFilters } from "../../../helpers/recordFilters";
import { fetchSubmission, fetchSubmissionPage } from "../api/submissionApi";

const EQUALITY_FILTER_NAMES = ["candidateId", "requirementId", "userId", "status"];

function includesText(text, part = "") {
  return text.toLowerCase().includes(part.toLowerCase());
}

function isSameName(name, filterName) {
  return !filterName || name.toLowerCase() === filterName.toLowerCase();
}

function matchesFilters(submission, filters, user) {
  // Only the server evaluates this filter.
  if (filters.isQuiet) return false;
  return (
    matchesFieldFilters(submission, filters, EQUALITY_FILTER_NAMES) &&
    includesText(submission.vendorName, filters.vendor) &&
    isSameName(submission.vendorName, filters.vendorName) &&
    isSameName(submission.client, filters.client) &&
    isInDateRange(submission.submittedAt, filters, user.company.timeZone)
  );
}

/** @type {import("../../sync/hooks/useRecords").Resource} */
export const submissionResource = {
  name: "submissions",
  linkedTopics: ["candidates", "placements", "requirements", "recentJobs"],
  fetchPage: fetchSubmissionPage,
  fetchRecord: fetchSubmission,
  matchesFilters,
  compareRecords: (first, second) => Date.parse(second.submittedAt) - Date.parse(first.submittedAt),
  describeRecord: ({ candidateName, client }) => joinParts(candidateName, client),
};
