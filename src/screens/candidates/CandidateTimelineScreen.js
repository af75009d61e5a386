import { EmptyState, PagedList, Screen } from "../../components";
import { TimelineCard, useCandidate, useCandidateTimeline } from "../../features/candidates";

export function CandidateTimelineScreen({ route }) {
  const { candidateId } = route.params;
  const { data: candidate } = useCandidate(candidateId);
  return (
    <Screen title="Timeline" subtitle={candidate?.fullName}>
      <PagedList
        query={useCandidateTimeline(candidateId)}
        renderRow={(entry) => <TimelineCard entry={entry} />}
        emptyState={<EmptyState icon="git-commit" title="No changes yet" />}
      />
    </Screen>
  );
}
