import { useWatch } from "react-hook-form";

import { Notice } from "../../../components";
import { joinParts } from "../../../helpers/format";
import { useColleague } from "../../colleagues";
import { useCurrentUser } from "../../session";
import { useClashes } from "../hooks/useInterviewQueries";
import { describeStartTime } from "../lib/interviewTimes";

const UNAVAILABILITY_TEXTS = { busy: "busy at that time", away: "away that day" };

function describeClashingInterview(interview) {
  const { zoneTime, deviceTime } = describeStartTime(interview);
  return joinParts(interview.client, zoneTime, deviceTime);
}

/** Warns about the form's candidate and support person. It never blocks a save. */
export function ClashNotices({ interviewId, startsAt }) {
  const user = useCurrentUser();
  const [candidate, supportUserId, durationMinutes] = useWatch({
    name: ["candidate", "supportUserId", "durationMinutes"],
  });
  const supportName = useColleague(supportUserId)?.fullName ?? "The support person";
  const clashes = useClashes({
    id: interviewId,
    candidateId: candidate?.id,
    supportUserId,
    startsAt,
    durationMinutes,
  });
  if (!clashes) return null;

  const { isCandidateBusy, candidateInterview, supportAvailability } = clashes;
  const unavailabilityText = UNAVAILABILITY_TEXTS[supportAvailability];
  const subject = supportUserId === user.id ? "You're" : `${supportName} is`;
  return (
    <>
      {isCandidateBusy && (
        <Notice
          tone="warning"
          title={`${candidate.fullName} has another interview then`}
          message={candidateInterview && describeClashingInterview(candidateInterview)}
        />
      )}
      {unavailabilityText && <Notice tone="warning" title={`${subject} ${unavailabilityText}`} />}
    </>
  );
}
