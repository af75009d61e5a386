import { useFormState } from "react-hook-form";

import { SelectField, TextField } from "../../../components";
import { createRequiredTextRules } from "../../../helpers/formRules";
import { createTimeZoneOptions } from "../../../helpers/timeZones";

export function CompanyProfileFields() {
  const { defaultValues } = useFormState();
  return (
    <>
      <TextField
        name="name"
        label="Company name"
        rules={createRequiredTextRules("Enter your company's name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        name="timeZone"
        label="Time zone"
        hint="Weeks, months and daily totals follow this zone."
        options={createTimeZoneOptions(defaultValues.timeZone)}
      />
    </>
  );
}
