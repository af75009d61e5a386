import {
  createInstant,
  getDateString,
  getDeviceTimeZone,
  getWallTime,
} from "../../../helpers/time";
import { normalizeTimeZone } from "../../../helpers/timeZones";
import { INTERVIEW_ROUNDS } from "./interviewLabels";

/** Clients are in the US, so an offshore device defaults to company time. */
function getDefaultTimeZone(company) {
  const deviceTimeZone = normalizeTimeZone(getDeviceTimeZone());
  return deviceTimeZone.startsWith("America/") ? deviceTimeZone : company.timeZone;
}

/** `interview` is a stored row, or the known fields of a new one. */
export function getInterviewFormValues(interview, user) {
  const { candidateId, candidateName, startsAt } = interview;
  const timeZone = interview.timeZone ?? getDefaultTimeZone(user.company);
  return {
    candidate: candidateId ? { id: candidateId, fullName: candidateName } : null,
    submissionId: interview.submissionId ?? null,
    client: interview.client ?? "",
    vendorName: interview.vendorName ?? "",
    round: interview.round ?? "r1",
    storedStartsAt: startsAt ?? null,
    date: getDateString(startsAt, timeZone),
    time: startsAt ? getWallTime(startsAt, timeZone) : null,
    timeZone,
    durationMinutes: interview.durationMinutes ?? 60,
    mode: interview.mode ?? "video",
    meetingUrl: interview.meetingUrl ?? "",
    note: interview.note ?? "",
    supportUserId: user.role === "support" ? user.id : (interview.supportUserId ?? null),
    outcome: interview.outcome ?? "scheduled",
  };
}

/** Returns null while `time` is unset or is skipped by a clock change. */
export function getStartInstant({ storedStartsAt, date, time, timeZone }) {
  // A clock change repeats an hour, and only the stored instant identifies the occurrence.
  const isUnchanged =
    storedStartsAt &&
    getDateString(storedStartsAt, timeZone) === date &&
    getWallTime(storedStartsAt, timeZone) === time;
  if (isUnchanged) return storedStartsAt;
  return time ? createInstant(date, time, timeZone) : null;
}

/** @returns {import("../../../api/schema").components["schemas"]["InterviewRequest"]} */
export function getInterviewFields(formValues) {
  const { candidate, storedStartsAt, date, time, ...fields } = formValues;
  return {
    ...fields,
    candidateId: candidate.id,
    startsAt: getStartInstant(formValues),
    meetingUrl: fields.meetingUrl.trim(),
  };
}

export function createDraftForCandidate(candidate) {
  return { candidateId: candidate.id, candidateName: candidate.fullName };
}

export function createDraftForSubmission({ id, candidateId, candidateName, client, vendorName }) {
  return { submissionId: id, candidateId, candidateName, client, vendorName };
}

/** The next round of a cleared `interview`, or the replacement of any other. */
export function createFollowUpDraft(interview) {
  const { startsAt, meetingUrl, note, outcome, round, ...sharedFields } = interview;
  if (outcome === "cleared") return { ...sharedFields, round: INTERVIEW_ROUNDS[round].nextRound };
  return { ...sharedFields, round, note };
}
