import { getServerNow } from "../../../api/serverClock";
import { isInDateRange, matchesFieldFilters } from "../../../helpers/recordFilters";
import { fetchInterview, fetchInterviewPage } from "../api/interviewApi";
import { canEditInterview, isParticipant } from "./interviewAccess";
import { formatInterviewTitle } from "./interviewLabels";
import { getInterviewPhase, hasStarted } from "./interviewTimes";

const EQUALITY_FILTER_NAMES = ["candidateId", "submissionId", "round", "outcome"];
const UNCOUNTED_OUTCOMES = ["cancelled", "rescheduled"];

function matchesFilters(interview, filters, user) {
  const { period, userId, needsOutcome, isCounted } = filters;
  const now = getServerNow();
  return (
    matchesFieldFilters(interview, filters, EQUALITY_FILTER_NAMES) &&
    (!period || period === (hasStarted(interview, now) ? "past" : "upcoming")) &&
    (!userId || isParticipant(interview, userId)) &&
    isInDateRange(interview.startsAt, filters, user.company.timeZone) &&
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
