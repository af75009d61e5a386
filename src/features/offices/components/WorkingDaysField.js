import { useController } from "react-hook-form";

import { CheckableChip, FieldFrame, Row } from "../../../components";
import { WEEKDAY_NAMES } from "../../../helpers/time";

const RULES = { validate: (weekdays) => weekdays.length > 0 || "Choose at least one day" };

export function WorkingDaysField() {
  const { field, fieldState } = useController({ name: "workingDays", rules: RULES });
  const { ref, value: weekdays, onChange } = field;

  function toggleWeekday(weekday) {
    const otherWeekdays = weekdays.filter((item) => item !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday].sort());
  }

  return (
    <FieldFrame ref={ref} label="Working days" error={fieldState.error}>
      <Row role="group" aria-label="Working days" gap="xs" canWrap>
        {WEEKDAY_NAMES.map((name, weekday) => (
          <CheckableChip
            key={name}
            role="checkbox"
            aria-label={name}
            isChecked={weekdays.includes(weekday)}
            label={name.slice(0, 2)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
