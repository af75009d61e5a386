import { useController } from "react-hook-form";

import { SwitchRow } from "../controls/SwitchRow";
import { RowGroup } from "../layout/RowGroup";
import { FieldFrame } from "./FieldFrame";

export function SwitchField({ name, label, hint, rules }) {
  const { field, fieldState } = useController({ name, rules });
  const { ref, value, onChange } = field;
  return (
    <FieldFrame ref={ref} error={fieldState.error}>
      <RowGroup>
        <SwitchRow label={label} hint={hint} value={value} onChange={onChange} />
      </RowGroup>
    </FieldFrame>
  );
}
