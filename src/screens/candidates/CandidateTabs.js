import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import {
  Button,
  Column,
  EmptyState,
  PagedList,
  QueryScrollContent,
  Row,
  SegmentedControl,
} from "../../components";
import { CandidateProfileCard } from "../../features/candidates";
import { AddToHotlistButton } from "../../features/hotlists";
import { InterviewCard, useInterviewList } from "../../features/interviews";
import { SubmissionCard, useSubmissionList } from "../../features/submissions";
import { CandidateProfileTab } from "./CandidateProfileTab";

function formatTabLabel(label, { rows, hasNextPage }) {
  return rows.length === 0 ? label : `${label} ${rows.length}${hasNextPage ? "+" : ""}`;
}

export function CandidateTabs({ query, tab, onTabChange }) {
  const navigation = useNavigation();
  const candidate = query.data;
  const submissions = useSubmissionList({ candidateId: candidate.id });
  const interviews = useInterviewList({ candidateId: candidate.id });

  const header = (
    <Column>
      <CandidateProfileCard candidate={candidate} />
      <Row gap="sm" canWrap>
        <Button
          label="Schedule interview"
          icon="calendar-outline"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate("InterviewForm", { candidateId: candidate.id })}
          style={styles.action}
        />
        <AddToHotlistButton candidate={candidate} style={styles.action} />
      </Row>
      <SegmentedControl
        options={[
          { value: "submissions", label: formatTabLabel("Submissions", submissions) },
          { value: "interviews", label: formatTabLabel("Interviews", interviews) },
          { value: "profile", label: "Profile" },
        ]}
        value={tab}
        onChange={onTabChange}
      />
    </Column>
  );

  if (tab === "submissions") {
    return (
      <PagedList
        query={submissions}
        header={header}
        renderRow={(submission) => (
          <SubmissionCard
            submission={submission}
            showCandidate={false}
            onPress={() => navigation.navigate("SubmissionDetail", { submissionId: submission.id })}
          />
        )}
        emptyState={<EmptyState isCompact icon="paper-plane" title="No submissions yet" />}
      />
    );
  }
  if (tab === "interviews") {
    return (
      <PagedList
        query={interviews}
        header={header}
        renderRow={(interview) => (
          <InterviewCard
            interview={interview}
            showCandidate={false}
            onPress={() => navigation.navigate("InterviewDetail", { interviewId: interview.id })}
          />
        )}
        emptyState={
          <EmptyState isCompact icon="calendar" tone="violet" title="No interviews yet" />
        }
      />
    );
  }
  return (
    <QueryScrollContent query={query} header={header}>
      {() => <CandidateProfileTab candidate={candidate} />}
    </QueryScrollContent>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
