import { useState } from "react";

import { OptionPicker } from "../overlays/OptionPicker";
import { Chip } from "./Chip";

/**
 * Opens `renderPicker({ onSelect, onClose })` while `value` is unset. Once set, it shows
 * `valueLabel`, and a press clears it.
 */
export function PickerFilterChip({ label, value, valueLabel = label, onChange, renderPicker }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const closePicker = () => setIsPickerVisible(false);

  function selectValue(selectedValue) {
    closePicker();
    onChange(selectedValue);
  }

  if (value) return <ActiveFilterChip label={valueLabel} onClear={() => onChange(undefined)} />;
  return (
    <>
      <Chip label={label} trailingIcon="chevron-down" onPress={() => setIsPickerVisible(true)} />
      {isPickerVisible && renderPicker({ onSelect: selectValue, onClose: closePicker })}
    </>
  );
}

/** A filter by one of `options`. */
export function FilterChip({ label, options, value, onChange }) {
  return (
    <PickerFilterChip
      label={label}
      value={value}
      valueLabel={options.find((option) => option.value === value)?.label}
      onChange={onChange}
      renderPicker={(pickerProps) => (
        <OptionPicker title={label} options={options} {...pickerProps} />
      )}
    />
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
