import { useController } from "react-hook-form";

import { AppText, Avatar, FieldFrame, ListRow, RowGroup } from "../../../components";
import { usePickerVisibility } from "../hooks/usePickerVisibility";
import { formatCandidateSummary } from "../lib/candidateLabels";
import { CandidatePicker } from "./CandidatePicker";

/** The form value `candidate` is the whole record, or null. When it starts null, the picker opens. */
export function CandidateField({ onSelect }) {
  const { field, fieldState } = useController({
    name: "candidate",
    rules: { required: "Choose a candidate" },
  });
  const { ref, value: candidate, onChange } = field;
  const [isPickerVisible, setIsPickerVisible] = usePickerVisibility(!candidate);
  const openPicker = () => setIsPickerVisible(true);

  function handleSelect(selectedCandidate) {
    setIsPickerVisible(false);
    onChange(selectedCandidate);
    onSelect?.(selectedCandidate);
  }

  return (
    <FieldFrame ref={ref} error={fieldState.error}>
      <RowGroup>
        {candidate ? (
          <ListRow
            leading={<Avatar name={candidate.fullName} />}
            title={candidate.fullName}
            subtitle={formatCandidateSummary(candidate)}
            trailing={
              <AppText variant="label" color="accent">
                Change
              </AppText>
            }
            onPress={openPicker}
          />
        ) : (
          <ListRow icon="person" tone="accent" title="Choose a candidate" onPress={openPicker} />
        )}
      </RowGroup>
      {isPickerVisible && (
        <CandidatePicker onSelect={handleSelect} onClose={() => setIsPickerVisible(false)} />
      )}
    </FieldFrame>
  );
}
