import { joinParts } from "../../../helpers/format";
import { getDateString } from "../../../helpers/time";
import { fetchSubmission, fetchSubmissionPage } from "../api/submissionApi";

const EQUALITY_FILTER_NAMES = ["candidateId", "requirementId", "userId", "status"];

function includesText(text, part = "") {
  return text.toLowerCase().includes(part.toLowerCase());
}

function isSameName(name, filterName) {
  return !filterName || name.toLowerCase() === filterName.toLowerCase();
}

function isInDateRange({ submittedAt }, { dateFrom, dateTo }, timeZone) {
  if (!dateFrom && !dateTo) return true;
  const date = getDateString(submittedAt, timeZone);
  return (!dateFrom || date >= dateFrom) && (!dateTo || date <= dateTo);
}

function matchesFilters(submission, filters, user) {
  // Only the server evaluates this filter.
  if (filters.isQuiet) return false;
  return (
    EQUALITY_FILTER_NAMES.every(
      (name) => !filters[name] || [filters[name]].flat().includes(submission[name]),
    ) &&
    includesText(submission.vendorName, filters.vendor) &&
    isSameName(submission.vendorName, filters.vendorName) &&
    isSameName(submission.client, filters.client) &&
    isInDateRange(submission, filters, user.company.timeZone)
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
