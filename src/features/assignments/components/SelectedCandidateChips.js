import { Chip, ChipRow, FieldFrame, RemovableChip } from "../../../components";
import { useCandidate } from "../../candidates";

const MAX_CHIP_COUNT = 20;

function CandidateChip({ candidate, onRemove }) {
  // A candidate from the route's parameters has only an id.
  const query = useCandidate(candidate.fullName ? undefined : candidate.id);
  const name = candidate.fullName ?? query.data?.fullName ?? "Candidate";
  return <RemovableChip label={name} onPress={onRemove} />;
}

export function SelectedCandidateChips({ selection }) {
  const { candidates, error, removeIds } = selection;
  if (candidates.length === 0 && !error) return null;
  const hiddenCount = candidates.length - MAX_CHIP_COUNT;
  return (
    <FieldFrame error={error}>
      <ChipRow>
        {candidates.slice(0, MAX_CHIP_COUNT).map((candidate) => (
          <CandidateChip
            key={candidate.id}
            candidate={candidate}
            onRemove={() => removeIds([candidate.id])}
          />
        ))}
        {hiddenCount > 0 && <Chip label={`+${hiddenCount} more`} />}
      </ChipRow>
    </FieldFrame>
  );
}
