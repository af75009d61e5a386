import { Chip } from "./Chip";
import { ActiveFilterChip } from "./FilterChip";

/** A filter that is either on or off. */
export function ToggleFilterChip({ label, value, onChange }) {
  if (value) return <ActiveFilterChip label={label} onClear={() => onChange(false)} />;
  return <Chip label={label} onPress={() => onChange(true)} />;
}
