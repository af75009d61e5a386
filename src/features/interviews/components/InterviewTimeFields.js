import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import {
  ChoiceField,
  Column,
  DateField,
  Notice,
  Row,
  SelectField,
  TimeField,
} from "../../../components";
import { createTimeZoneOptions } from "../../../helpers/timeZones";
import { useNow } from "../../../helpers/useNow";
import { ColleagueField } from "../../colleagues";
import { useCurrentUser } from "../../session";
import { getStartInstant } from "../lib/interviewForm";
import { INTERVIEW_OUTCOMES } from "../lib/interviewLabels";
import { describeStartTime, formatDuration, hasStarted } from "../lib/interviewTimes";
import { ClashNotices } from "./ClashNotices";

const COMMON_DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 480];
const INITIAL_OUTCOME_OPTIONS = [
  { value: "scheduled", label: "Not known yet" },
  ...["cleared", "rejected", "no_show"].map((value) => ({
    value,
    label: INTERVIEW_OUTCOMES[value].label,
  })),
];
const TIME_RULES = {
  required: "Choose a time",
  validate: (time, formValues) =>
    getStartInstant(formValues) !== null ||
    "That time doesn't exist. Clocks move forward that day.",
};

function createDurationOptions(currentMinutes) {
  return [...new Set([...COMMON_DURATIONS_MINUTES, currentMinutes])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDuration(value) }));
}

/** The time, the support person and their clashes. `interviewId` is set for a stored interview. */
export function InterviewTimeFields({ interviewId }) {
  const { role } = useCurrentUser();
  const now = useNow();
  const [storedStartsAt, date, time, timeZone, durationMinutes] = useWatch({
    name: ["storedStartsAt", "date", "time", "timeZone", "durationMinutes"],
  });
  const startsAt = getStartInstant({ storedStartsAt, date, time, timeZone });
  const startTime = startsAt && describeStartTime({ startsAt, timeZone });
  // The validity of a chosen time depends on the date and the zone.
  const dependentRules = { deps: time ? ["time"] : undefined };
  return (
    <>
      <Row align="flex-start" gap="sm">
        <Column style={styles.wideColumn}>
          <DateField name="date" label="Date" rules={dependentRules} />
        </Column>
        <TimeField name="time" label="Time" rules={TIME_RULES} isFlexible />
      </Row>
      <Row align="flex-start" gap="sm">
        <Column style={styles.wideColumn}>
          <SelectField
            name="timeZone"
            label="Time zone"
            options={createTimeZoneOptions(timeZone)}
            rules={dependentRules}
          />
        </Column>
        <SelectField
          name="durationMinutes"
          label="Length"
          options={createDurationOptions(durationMinutes)}
          isFlexible
        />
      </Row>
      {startTime?.deviceTime && (
        <Notice
          icon="globe-outline"
          title={`${startTime.zoneTime} is ${startTime.deviceTime} your time`}
        />
      )}
      {role !== "support" && (
        <ColleagueField
          name="supportUserId"
          label="Support person"
          roles={["support"]}
          noneLabel="No one"
        />
      )}
      <ClashNotices interviewId={interviewId} startsAt={startsAt} />
      {!interviewId && startsAt && hasStarted({ startsAt }, now) && (
        <ChoiceField
          name="outcome"
          label="Outcome"
          hint="This time has passed, so the interview goes under Past."
          options={INITIAL_OUTCOME_OPTIONS}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wideColumn: { flex: 1.25 },
});
