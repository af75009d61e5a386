import { useController } from "react-hook-form";

import { ChipGroup } from "../controls/ChipGroup";
import { FieldFrame } from "./FieldFrame";

export function ChoiceField({ name, label, options, rules, ...frameProps }) {
  const { field, fieldState } = useController({ name, rules });
  const { ref, value, onChange } = field;
  return (
    <FieldFrame ref={ref} label={label} error={fieldState.error} {...frameProps}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
