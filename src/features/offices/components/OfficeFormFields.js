import { useWatch } from "react-hook-form";

import { Notice, Row, SectionHeader, SelectField, TextField, TimeField } from "../../../components";
import { createRequiredTextRules } from "../../../helpers/formRules";
import { formatWallTime } from "../../../helpers/time";
import { createTimeZoneOptions } from "../../../helpers/timeZones";
import { RADIUS_RULES } from "../lib/officeForm";
import { isNightShift } from "../lib/officeHours";
import { CoordinateFields } from "./CoordinateFields";
import { HolidaysField } from "./HolidaysField";
import { WorkingDaysField } from "./WorkingDaysField";

const NAME_RULES = createRequiredTextRules("Enter the office's name");

function HoursNotice() {
  const [lateThresholdTime, workdayEndTime] = useWatch({
    name: ["lateThresholdTime", "workdayEndTime"],
  });
  const endTime = formatWallTime(workdayEndTime);
  if (isNightShift({ lateThresholdTime, workdayEndTime })) {
    return (
      <Notice
        tone="violet"
        icon="moon"
        title="Night shift"
        message={`People can check out until ${endTime} the next day. The shift counts for the day it starts.`}
      />
    );
  }
  return (
    <Notice
      message={`A day with no check-out by ${endTime} is incomplete. For a night shift, end the day the next morning.`}
    />
  );
}

export function OfficeFormFields() {
  const timeZone = useWatch({ name: "timeZone" });
  return (
    <>
      <TextField name="name" label="Office name" autoCapitalize="words" rules={NAME_RULES} />
      <SectionHeader title="Location" />
      <CoordinateFields />
      <TextField
        name="radiusM"
        label="Check-in radius (m)"
        hint="From 50 to 1000 m. Cover the whole building."
        inputMode="numeric"
        rules={RADIUS_RULES}
      />
      <SectionHeader title="Hours" />
      <SelectField
        name="timeZone"
        label="Time zone"
        hint="If the hours follow US clock changes, choose a US zone."
        options={createTimeZoneOptions(timeZone)}
      />
      <Row align="flex-start">
        <TimeField isFlexible name="lateThresholdTime" label="Late after" />
        <TimeField isFlexible name="workdayEndTime" label="Day ends" />
      </Row>
      <HoursNotice />
      <WorkingDaysField />
      <SectionHeader title="Holidays" />
      <HolidaysField />
    </>
  );
}
