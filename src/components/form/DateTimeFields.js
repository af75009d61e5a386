import { useState } from "react";
import { useController } from "react-hook-form";

import { formatFullDate, formatWallTime, getDateString } from "../../helpers/time";
import { useServices } from "../../services";
import { IconButton } from "../controls/IconButton";
import { Column, Row } from "../layout/Stack";
import { FieldFrame } from "./FieldFrame";
import { PickerBox } from "./InputBox";

const MODES = {
  date: { icon: "calendar-outline", formatValue: formatFullDate, getInitialValue: getDateString },
  time: { icon: "time-outline", formatValue: formatWallTime, getInitialValue: () => "09:00" },
};

function PickerField({ mode, name, label, rules, placeholder, isClearable, ...frameProps }) {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ name, rules });
  const { ref, value, onChange } = field;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { icon, formatValue, getInitialValue } = MODES[mode];
  return (
    <FieldFrame ref={ref} label={label} error={fieldState.error} {...frameProps}>
      <Row gap="none">
        <Column isFlexible>
          <PickerBox
            label={label}
            icon={icon}
            text={value && formatValue(value)}
            placeholder={placeholder}
            isInvalid={fieldState.invalid}
            onPress={() => setIsPickerVisible(true)}
          />
        </Column>
        {isClearable && Boolean(value) && (
          <IconButton
            icon="close-circle"
            size={20}
            color="muted"
            label={`Clear ${label}`}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {isPickerVisible && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value || getInitialValue()}
          onSelect={onChange}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </FieldFrame>
  );
}

/** The value is a YYYY-MM-DD string, or null. */
export function DateField(fieldProps) {
  return <PickerField mode="date" {...fieldProps} />;
}

/** The value is an HH:mm string, or null. */
export function TimeField(fieldProps) {
  return <PickerField mode="time" {...fieldProps} />;
}
