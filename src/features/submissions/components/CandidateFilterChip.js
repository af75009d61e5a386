import { useState } from "react";

import { ActiveFilterChip, Chip } from "../../../components";
import { CandidatePicker, useCandidate } from "../../candidates";

/** `value` is a candidate id. */
export function CandidateFilterChip({ value, onChange }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { data: candidate } = useCandidate(value);

  function selectCandidate({ id }) {
    setIsPickerVisible(false);
    onChange(id);
  }

  if (value) {
    const label = candidate?.fullName ?? "Candidate";
    return <ActiveFilterChip label={label} onClear={() => onChange(undefined)} />;
  }
  return (
    <>
      <Chip
        label="Candidate"
        trailingIcon="chevron-down"
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <CandidatePicker onSelect={selectCandidate} onClose={() => setIsPickerVisible(false)} />
      )}
    </>
  );
}
