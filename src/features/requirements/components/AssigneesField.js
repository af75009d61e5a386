import { useState } from "react";
import { useController } from "react-hook-form";

import { Chip, FieldFrame, OptionPicker, RemovableChip, Row } from "../../../components";
import { RECRUITER_ROLES } from "../../../helpers/roles";
import { useColleague, useColleagueOptions } from "../../colleagues";

function AssigneeChip({ userId, onRemove }) {
  const fullName = useColleague(userId)?.fullName ?? "Recruiter";
  return <RemovableChip label={fullName} onPress={onRemove} />;
}

export function AssigneesField() {
  const { field, fieldState } = useController({ name: "assigneeIds" });
  const { ref, value: assigneeIds, onChange } = field;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const recruiterOptions = useColleagueOptions(RECRUITER_ROLES);
  return (
    <FieldFrame
      ref={ref}
      label="Assigned to"
      hint="Anyone you add gets a notification."
      error={fieldState.error}
    >
      <Row gap="sm" canWrap>
        {assigneeIds.map((userId) => (
          <AssigneeChip
            key={userId}
            userId={userId}
            onRemove={() => onChange(assigneeIds.filter((id) => id !== userId))}
          />
        ))}
        <Chip label="Add recruiter" trailingIcon="add" onPress={() => setIsPickerVisible(true)} />
      </Row>
      {isPickerVisible && (
        <OptionPicker
          title="Add recruiter"
          options={recruiterOptions.filter(({ value }) => !assigneeIds.includes(value))}
          onSelect={(userId) => onChange([...assigneeIds, userId])}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </FieldFrame>
  );
}
