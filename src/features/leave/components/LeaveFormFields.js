import { useFormContext, useWatch } from "react-hook-form";

import { ChoiceField, DateField, SwitchField, TextField } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { createRequiredTextRules } from "../../../helpers/formRules";
import { LEAVE_TYPES } from "../lib/leaveLabels";

const TYPE_OPTIONS = createOptions(LEAVE_TYPES);
const REASON_RULES = createRequiredTextRules("Enter a reason");
const END_DATE_RULES = {
  validate: (endDate, { startDate, halfDay }) =>
    halfDay || endDate >= startDate || "End on or after the start date",
};

export function LeaveFormFields() {
  const { getValues, setValue } = useFormContext();
  const halfDay = useWatch({ name: "halfDay" });

  function handleStartDateChange() {
    const { startDate, endDate } = getValues();
    setValue("endDate", endDate < startDate ? startDate : endDate, { shouldValidate: true });
  }

  return (
    <>
      <ChoiceField name="type" label="Type" options={TYPE_OPTIONS} />
      <DateField
        name="startDate"
        label={halfDay ? "Date" : "Start date"}
        rules={{ onChange: handleStartDateChange }}
      />
      {!halfDay && (
        <DateField
          name="endDate"
          label="End date"
          hint="Your last day away. Days off and holidays aren't counted."
          rules={END_DATE_RULES}
        />
      )}
      <SwitchField name="halfDay" label="Half day" />
      <TextField
        multiline
        name="reason"
        label="Reason"
        hint="Only you and your admins see this."
        rules={REASON_RULES}
      />
    </>
  );
}
