import { PickerFilterChip } from "../../../components";
import { CandidatePicker, useCandidate } from "../../candidates";

/** `value` is a candidate id. */
export function CandidateFilterChip({ value, onChange }) {
  const { data: candidate } = useCandidate(value);
  return (
    <PickerFilterChip
      label="Candidate"
      value={value}
      valueLabel={candidate?.fullName}
      onChange={onChange}
      renderPicker={({ onSelect, onClose }) => (
        <CandidatePicker onSelect={({ id }) => onSelect(id)} onClose={onClose} />
      )}
    />
  );
}
