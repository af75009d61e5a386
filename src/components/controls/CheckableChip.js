import { Chip } from "./Chip";

/** `role` is "radio" or "checkbox". */
export function CheckableChip({ role, isChecked, ...chipProps }) {
  return <Chip role={role} aria-checked={isChecked} isSelected={isChecked} {...chipProps} />;
}
