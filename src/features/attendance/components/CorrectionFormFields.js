import { useWatch } from "react-hook-form";

import { ChoiceField, DateField, Notice, TextField, TimeField } from "../../../components";
import { createRequiredTextRules } from "../../../helpers/formRules";
import { useAttendanceCalendar } from "../hooks/useAttendanceQueries";
import { CORRECTION_KINDS, formatDaySummary } from "../lib/attendanceLabels";
import { formatMonthParameter } from "../lib/months";

const KIND_OPTIONS = Object.entries(CORRECTION_KINDS).map(([value, { title }]) => ({
  value,
  label: title,
}));
const REASON_RULES = createRequiredTextRules("Enter a reason");
const CHECK_IN_RULES = {
  validate: (time, { kind }) =>
    Boolean(time) || kind === "missed_check_out" || "Choose when you started",
};

export function CorrectionFormFields() {
  const [kind, workDate] = useWatch({ name: ["kind", "workDate"] });
  const { data: calendar } = useAttendanceCalendar({ month: formatMonthParameter(workDate) });
  const day = calendar?.days.find(({ date }) => date === workDate);
  // A past day without a check-out would stay incomplete after the correction.
  const lacksCheckOut = day && workDate < calendar.currentDate && !day.attendance?.checkOutAt;
  const isCheckOutRequired = kind === "missed_check_out" || lacksCheckOut;
  return (
    <>
      <ChoiceField name="kind" label="What happened" options={KIND_OPTIONS} />
      <DateField name="workDate" label="Work day" />
      {day?.attendance && <Notice icon="time" title="Recorded" message={formatDaySummary(day)} />}
      {kind !== "missed_check_out" && (
        <TimeField name="checkInTime" label="Started at" rules={CHECK_IN_RULES} />
      )}
      <TimeField
        isClearable
        name="checkOutTime"
        label="Finished at"
        placeholder={isCheckOutRequired ? "Choose" : "Optional"}
        rules={{
          validate: (time) => Boolean(time) || !isCheckOutRequired || "Choose when you finished",
        }}
      />
      <TextField multiline name="reason" label="Reason" rules={REASON_RULES} />
    </>
  );
}
