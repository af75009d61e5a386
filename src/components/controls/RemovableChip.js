import { Chip } from "./Chip";

export function RemovableChip({ label, onPress }) {
  return (
    <Chip
      isSelected
      label={label}
      aria-label={`Remove ${label}`}
      trailingIcon="close"
      onPress={onPress}
    />
  );
}
