import { useNavigation } from "@react-navigation/native";

import { ListRow, Notice, RowGroup, SectionHeader } from "../../components";
import { CandidateDetails, ResumeSection } from "../../features/candidates";
import { useCurrentUser } from "../../features/session";
import { PlacementCard, usePlacementList } from "../../features/submissions";

function PlacementSection({ candidateId }) {
  const navigation = useNavigation();
  const { rows: placements } = usePlacementList({ candidateId });
  if (placements.length === 0) return null;
  return (
    <>
      <SectionHeader title="Placements" />
      {placements.map((placement) => (
        <PlacementCard
          key={placement.id}
          placement={placement}
          onPress={() =>
            navigation.navigate("SubmissionDetail", { submissionId: placement.submissionId })
          }
        />
      ))}
    </>
  );
}

function CandidateLinks({ candidate }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isAdmin = user.role === "admin";
  const feedbackParams = {
    toId: candidate.ownerId,
    targetType: "candidate",
    targetId: candidate.id,
    targetLabel: candidate.fullName,
  };
  return (
    <RowGroup>
      <ListRow
        icon="time"
        tone="success"
        title="Timeline"
        subtitle="Who changed what"
        onPress={() => navigation.navigate("CandidateTimeline", { candidateId: candidate.id })}
      />
      {isAdmin && (
        <ListRow
          icon="git-branch"
          tone="violet"
          title="Assign to a recruiter"
          onPress={() => navigation.navigate("AssignmentForm", { candidateIds: [candidate.id] })}
        />
      )}
      {isAdmin && candidate.ownerId !== user.id && (
        <ListRow
          icon="chatbubble-ellipses"
          title="Send feedback"
          onPress={() => navigation.navigate("FeedbackForm", feedbackParams)}
        />
      )}
    </RowGroup>
  );
}

export function CandidateProfileTab({ candidate }) {
  if (useCurrentUser().role === "support") return <CandidateDetails candidate={candidate} />;
  if (candidate.syncState) {
    return (
      <>
        <Notice message="The résumé and timeline open once your changes have synced." />
        <CandidateDetails candidate={candidate} />
      </>
    );
  }
  return (
    <>
      <ResumeSection candidate={candidate} />
      <CandidateDetails candidate={candidate} />
      <PlacementSection candidateId={candidate.id} />
      <CandidateLinks candidate={candidate} />
    </>
  );
}
