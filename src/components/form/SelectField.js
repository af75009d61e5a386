import { useState } from "react";
import { useController } from "react-hook-form";

import { OptionPicker } from "../overlays/OptionPicker";
import { FieldFrame } from "./FieldFrame";
import { PickerBox } from "./InputBox";

export function SelectField({ name, label, options, rules, placeholder, ...frameProps }) {
  const { field, fieldState } = useController({ name, rules });
  const { ref, value, onChange } = field;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <FieldFrame ref={ref} label={label} error={fieldState.error} {...frameProps}>
      <PickerBox
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <OptionPicker
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </FieldFrame>
  );
}
