import {
  AppText,
  Avatar,
  Card,
  CardTitle,
  Column,
  Divider,
  IconText,
  Row,
} from "../../../components";
import { useNow } from "../../../helpers/useNow";
import { useColleague } from "../../colleagues";
import { useCurrentUser } from "../../session";
import { RecordStatusBadge } from "../../sync";
import {
  describeInterviewStatus,
  formatClientAndVendor,
  INTERVIEW_MODES,
  INTERVIEW_ROUNDS,
} from "../lib/interviewLabels";
import { describeStartTime, getInterviewPhase } from "../lib/interviewTimes";

function OtherParticipants({ interview }) {
  const user = useCurrentUser();
  const recruiter = useColleague(interview.userId);
  const supportUser = useColleague(interview.supportUserId);
  return (
    <>
      {recruiter && recruiter.id !== user.id && (
        <IconText icon="person-outline" text={`Recruiter: ${recruiter.fullName}`} />
      )}
      {supportUser && supportUser.id !== user.id && (
        <IconText icon="headset-outline" text={`Support: ${supportUser.fullName}`} />
      )}
    </>
  );
}

export function InterviewCard({ interview, onPress, showDate = true, showCandidate = true }) {
  const now = useNow();
  const { zoneTime, deviceTime } = describeStartTime(interview, { includesDate: showDate });
  const mode = INTERVIEW_MODES[interview.mode];
  const roundLabel = INTERVIEW_ROUNDS[interview.round].label;
  const isUpcoming = getInterviewPhase(interview, now) === "upcoming";
  const status = isUpcoming
    ? { label: roundLabel, tone: "violet" }
    : describeInterviewStatus(interview, now);
  return (
    <Card onPress={onPress}>
      <Row gap="sm">
        <Column gap="none" isFlexible>
          <AppText variant={showDate ? "strong" : "title"}>{zoneTime}</AppText>
          {deviceTime && <AppText variant="secondary">{`${deviceTime} your time`}</AppText>}
        </Column>
        <RecordStatusBadge record={interview} status={status} />
      </Row>
      {showCandidate ? (
        <Row>
          <Avatar name={interview.candidateName} />
          <CardTitle
            title={interview.candidateName}
            subtitle={formatClientAndVendor(interview)}
            subtitleLineCount={2}
          />
        </Row>
      ) : (
        <AppText numberOfLines={2}>{formatClientAndVendor(interview)}</AppText>
      )}
      <Divider />
      <Row canWrap>
        {!isUpcoming && <IconText icon="flag-outline" text={roundLabel} />}
        <IconText icon={mode.icon} text={mode.label} />
        <OtherParticipants interview={interview} />
        {isUpcoming && !interview.supportUserId && (
          <IconText icon="headset-outline" text="No support person" />
        )}
      </Row>
    </Card>
  );
}
