import { useNavigation } from "@react-navigation/native";

import {
  AppText,
  Avatar,
  Card,
  DetailRow,
  isRecordGone,
  ListRow,
  RowGroup,
  SectionHeader,
} from "../../../components";
import { formatCandidateSummary, useCandidate } from "../../candidates";
import { useColleague } from "../../colleagues";
import { useCurrentUser } from "../../session";
import { useSubmission } from "../../submissions";
import { formatClientAndVendor } from "../lib/interviewLabels";

function CandidateRow({ interview: { candidateId, candidateName } }) {
  const navigation = useNavigation();
  const query = useCandidate(candidateId);
  const avatar = <Avatar name={candidateName} />;
  if (isRecordGone(query)) {
    return <ListRow leading={avatar} title={candidateName} subtitle="Deleted or reassigned" />;
  }
  return (
    <ListRow
      leading={avatar}
      title={candidateName}
      subtitle={query.data && formatCandidateSummary(query.data)}
      onPress={() => navigation.push("CandidateDetail", { candidateId })}
    />
  );
}

function JobRow({ interview }) {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { submissionId, client, vendorName } = interview;
  const query = useSubmission(submissionId);
  const canOpen = submissionId && role !== "support" && !isRecordGone(query);
  return (
    <ListRow
      icon="briefcase"
      tone="accent"
      title={query.data?.jobTitle ?? client}
      subtitle={query.data ? formatClientAndVendor(interview) : vendorName && `via ${vendorName}`}
      onPress={canOpen ? () => navigation.push("SubmissionDetail", { submissionId }) : undefined}
    />
  );
}

export function InterviewDetails({ interview }) {
  const recruiter = useColleague(interview.userId);
  const supportUser = useColleague(interview.supportUserId);
  const { note, meetingUrl } = interview;
  return (
    <>
      <RowGroup>
        <CandidateRow interview={interview} />
        <JobRow interview={interview} />
        {recruiter && <DetailRow label="Recruiter" value={recruiter.fullName} />}
        {supportUser && <DetailRow label="Support person" value={supportUser.fullName} />}
      </RowGroup>
      {Boolean(note || meetingUrl) && (
        <>
          <SectionHeader title="Meeting" />
          <Card>
            {Boolean(note) && <AppText selectable>{note}</AppText>}
            {Boolean(meetingUrl) && (
              <AppText selectable variant="secondary" numberOfLines={2}>
                {meetingUrl}
              </AppText>
            )}
          </Card>
        </>
      )}
    </>
  );
}
