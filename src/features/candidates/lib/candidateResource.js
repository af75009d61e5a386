import { matchesSearch } from "../../../helpers/search";
import { fetchCandidate, fetchCandidatePage } from "../api/candidateApi";

function matchesFilters(candidate, filters) {
  // Only the server evaluates these filters.
  if (filters.isIdle || filters.visaExpiresSoon) return false;
  const { search = "", status, visa, skill, ownerId } = filters;
  const { fullName, jobTitle, location, skills } = candidate;
  return (
    matchesSearch([fullName, jobTitle, location, ...skills], search) &&
    (!status || [status].flat().includes(candidate.status)) &&
    (!visa || visa === candidate.visa) &&
    (!ownerId || ownerId === candidate.ownerId) &&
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
