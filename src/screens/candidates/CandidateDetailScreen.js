import { IconButton, QueryScrollContent, Screen } from "../../components";
import { CandidateProfileCard, useCandidate } from "../../features/candidates";
import { useCurrentUser } from "../../features/session";

export function CandidateDetailScreen({ navigation, route }) {
  const { candidateId } = route.params;
  const query = useCandidate(candidateId);
  const canEdit = useCurrentUser().role !== "support" && query.isSuccess;
  const openForm = () => navigation.navigate("CandidateForm", { candidateId });
  return (
    <Screen
      title="Candidate"
      action={
        canEdit && <IconButton icon="create-outline" label="Edit candidate" onPress={openForm} />
      }
    >
      <QueryScrollContent query={query}>
        {(candidate) => <CandidateProfileCard candidate={candidate} />}
      </QueryScrollContent>
    </Screen>
  );
}
