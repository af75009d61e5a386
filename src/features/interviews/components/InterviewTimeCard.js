import { AppText, Column, GradientCard, Row } from "../../../components";
import { joinParts } from "../../../helpers/format";
import { formatDate, formatDateAs, getDateString } from "../../../helpers/time";
import { useNow } from "../../../helpers/useNow";
import { RecordStatusBadge } from "../../sync";
import { describeInterviewStatus, INTERVIEW_MODES, INTERVIEW_ROUNDS } from "../lib/interviewLabels";
import {
  describeStartTime,
  formatDuration,
  formatZoneTime,
  getInterviewPhase,
} from "../lib/interviewTimes";
import { JoinMeetingButton } from "./JoinMeetingButton";

export function InterviewTimeCard({ interview }) {
  const now = useNow();
  const { startsAt, timeZone, meetingUrl } = interview;
  const date = getDateString(startsAt, timeZone);
  const { deviceTime } = describeStartTime(interview);
  const canJoin =
    Boolean(meetingUrl) && ["upcoming", "current"].includes(getInterviewPhase(interview, now));
  return (
    <GradientCard>
      <Row canWrap justify="space-between">
        <AppText variant="label" color="onPrimary">
          {`${formatDateAs(date, "dddd")}, ${formatDate(date)}`}
        </AppText>
        <RecordStatusBadge record={interview} status={describeInterviewStatus(interview, now)} />
      </Row>
      <Column gap="none">
        <AppText variant="display" color="onPrimary">
          {formatZoneTime(startsAt, timeZone)}
        </AppText>
        {deviceTime && (
          <AppText variant="strong" color="onPrimary">{`${deviceTime} your time`}</AppText>
        )}
      </Column>
      <AppText color="onPrimary">
        {joinParts(
          INTERVIEW_ROUNDS[interview.round].label,
          INTERVIEW_MODES[interview.mode].label,
          formatDuration(interview.durationMinutes),
        )}
      </AppText>
      {canJoin && <JoinMeetingButton meetingUrl={meetingUrl} variant="onGradient" />}
    </GradientCard>
  );
}
