import { getServerNow } from "../../../api/serverClock";
import { getDateString } from "../../../helpers/time";
import { fetchInterview, fetchInterviewPage } from "../api/interviewApi";
import { canEditInterview, isParticipant } from "./interviewAccess";
import { formatInterviewTitle } from "./interviewLabels";
import { getInterviewPhase, hasStarted } from "./interviewTimes";

const EQUALITY_FILTER_NAMES = ["candidateId", "submissionId", "round", "outcome"];
const UNCOUNTED_OUTCOMES = ["cancelled", "rescheduled"];

function matchesFilters(interview, filters, user) {
  const { period, userId, dateFrom, dateTo, needsOutcome, isCounted } = filters;
  const now = getServerNow();
  const getCompanyDate = () => getDateString(interview.startsAt, user.company.timeZone);
  return (
    EQUALITY_FILTER_NAMES.every(
      (name) => !filters[name] || [filters[name]].flat().includes(interview[name]),
    ) &&
    (!period || period === (hasStarted(interview, now) ? "past" : "upcoming")) &&
    (!userId || isParticipant(interview, userId)) &&
    (!dateFrom || getCompanyDate() >= dateFrom) &&
    (!dateTo || getCompanyDate() <= dateTo) &&
    (!isCounted || !UNCOUNTED_OUTCOMES.includes(interview.outcome)) &&
    (!needsOutcome ||
      (getInterviewPhase(interview, now) === "ended" && canEditInterview(interview, user)))
  );
}

function compareRecords(first, second, filters) {
  const difference = Date.parse(first.startsAt) - Date.parse(second.startsAt);
  return filters.period === "upcoming" ? difference : -difference;
}

/** @type {import("../../sync/hooks/useRecords").Resource} */
export const interviewResource = {
  name: "interviews",
  linkedTopics: ["candidates", "submissions"],
  fetchPage: fetchInterviewPage,
  fetchRecord: fetchInterview,
  matchesFilters,
  compareRecords,
  describeRecord: formatInterviewTitle,
};
