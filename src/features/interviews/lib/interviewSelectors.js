import { getInterviewPhase } from "./interviewTimes";

// This limit repeats the server's.
const MAX_HOME_ROW_COUNT = 5;

function compareStartTimes(first, second) {
  return Date.parse(first.startsAt) - Date.parse(second.startsAt);
}

function isSameJob(first, second) {
  if (first.submissionId && second.submissionId) return first.submissionId === second.submissionId;
  return first.client.toLowerCase() === second.client.toLowerCase();
}

/** Returns the next of `candidateInterviews` for the job of `interview` that is not cancelled. */
export function findFollowUp(interview, candidateInterviews) {
  return candidateInterviews
    .filter((row) => row.outcome !== "cancelled" && isSameJob(row, interview))
    .sort(compareStartTimes)
    .find((row) => compareStartTimes(row, interview) > 0);
}

/** Returns the open `interviews` that Home shows at the time `now`, nearest first. */
export function groupHomeInterviews(interviews, now) {
  const filterByPhase = (phase) =>
    interviews.filter((row) => getInterviewPhase(row, now) === phase).sort(compareStartTimes);
  return {
    current: filterByPhase("current"),
    upcoming: filterByPhase("upcoming").slice(0, MAX_HOME_ROW_COUNT),
    ended: filterByPhase("ended").reverse().slice(0, MAX_HOME_ROW_COUNT),
  };
}
