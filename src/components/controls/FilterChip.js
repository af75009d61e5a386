import { useState } from "react";

import { OptionPicker } from "../overlays/OptionPicker";
import { Chip } from "./Chip";

/** Opens `options` while unset. Once set, it shows the choice and a press clears it. */
export function FilterChip({ label, options, value, onChange }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  if (value) {
    const valueLabel = options.find((option) => option.value === value)?.label ?? label;
    return <ActiveFilterChip label={valueLabel} onClear={() => onChange(undefined)} />;
  }
  return (
    <>
      <Chip label={label} trailingIcon="chevron-down" onPress={() => setIsPickerVisible(true)} />
      {isPickerVisible && (
        <OptionPicker
          title={label}
          options={options}
          onSelect={onChange}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}

export function ActiveFilterChip({ label, onClear }) {
  return (
    <Chip
      isSelected
      label={label}
      aria-label={`Clear filter ${label}`}
      trailingIcon="close"
      onPress={onClear}
    />
  );
}
