import { useWatch } from "react-hook-form";

import { DateField, TimeField } from "../../../components";
import { formatTimeZone } from "../../../helpers/timeZones";
import { useCurrentUser } from "../../session";
import { validateSubmittedAt } from "../lib/submissionForm";

export function SubmittedAtFields({ canBeNow }) {
  const { timeZone } = useCurrentUser().company;
  const submittedDate = useWatch({ name: "submittedDate" });
  return (
    <>
      <DateField
        name="submittedDate"
        label="Submitted"
        placeholder="Now"
        rules={{ validate: (date, formValues) => validateSubmittedAt(formValues, timeZone) }}
        isClearable={canBeNow}
      />
      {submittedDate && (
        <TimeField
          name="submittedTime"
          label="Time"
          hint={formatTimeZone(timeZone)}
          rules={{ deps: ["submittedDate"] }}
        />
      )}
    </>
  );
}
