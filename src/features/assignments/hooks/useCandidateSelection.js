import { useController } from "react-hook-form";

// This limit repeats the server's.
const MAX_BATCH_SIZE = 500;

const RULES = {
  required: "Choose at least one candidate",
  validate: (candidates) =>
    candidates.length <= MAX_BATCH_SIZE || `Assign up to ${MAX_BATCH_SIZE} candidates at a time`,
};

/** Controls the form value `candidates`, latest selection first. An entry needs only an `id`. */
export function useCandidateSelection(control) {
  const { field, fieldState } = useController({ control, name: "candidates", rules: RULES });
  const { value: candidates, onChange } = field;
  const selectedIds = new Set(candidates.map(({ id }) => id));
  const isSelected = ({ id }) => selectedIds.has(id);
  return {
    candidates,
    error: fieldState.error,
    isSelected,
    addCandidates: (added) => onChange([...added.filter((row) => !isSelected(row)), ...candidates]),
    removeIds: (ids) => onChange(candidates.filter(({ id }) => !ids.includes(id))),
  };
}
