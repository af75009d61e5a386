import { matchesFieldFilters } from "../../../helpers/recordFilters";
import { matchesSearch } from "../../../helpers/search";
import { fetchCandidate, fetchCandidatePage } from "../api/candidateApi";

function matchesFilters(candidate, filters) {
  // Only the server evaluates these filters.
  if (filters.isIdle || filters.visaExpiresSoon) return false;
  const { search = "", skill } = filters;
  const { fullName, jobTitle, location, skills } = candidate;
  return (
    matchesSearch([fullName, jobTitle, location, ...skills], search) &&
    matchesFieldFilters(candidate, filters, ["status", "visa", "ownerId"]) &&
    (!skill || skills.some((tag) => tag.toLowerCase() === skill.toLowerCase()))
  );
}

/** @type {import("../../sync/hooks/useRecords").Resource} */
export const candidateResource = {
  name: "candidates",
  linkedTopics: [],
  fetchPage: fetchCandidatePage,
  fetchRecord: fetchCandidate,
  matchesFilters,
  compareRecords: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  describeRecord: (candidate) => candidate.fullName,
};
