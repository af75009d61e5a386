import { StyleSheet } from "react-native";

import { radius, spacing } from "../../../assets/theme";
import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  GradientCard,
  Row,
  Skeleton,
  SkeletonBlock,
} from "../../../components";
import { formatTime } from "../../../helpers/time";
import { useCurrentUser } from "../../session";
import { useWorkday } from "../hooks/useWorkday";
import { DAY_STATUSES, formatDuration } from "../lib/attendanceLabels";
import { formatCheckInHint, getWorkedMinutes } from "../lib/currentWorkday";
import { RefusalSheet } from "./RefusalSheet";

function describeWorkday({ today, attendance, now }, office) {
  if (!attendance) {
    return {
      label: today ? "Not checked in" : "Today",
      figure: formatTime(now, office?.timeZone),
      hint: formatCheckInHint(today, office, now),
    };
  }
  const { checkInAt, checkOutAt, timeZone } = attendance;
  return {
    label: `Checked in at ${formatTime(checkInAt, timeZone)}`,
    figure: formatDuration(getWorkedMinutes(attendance, now)),
    hint: checkOutAt ? `Checked out at ${formatTime(checkOutAt, timeZone)}` : "So far today",
  };
}

function TodaySkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="35%" height={18} />
        <SkeletonBlock width="50%" height={46} />
        <SkeletonBlock height={50} borderRadius={radius.full} />
      </Card>
    </Skeleton>
  );
}

/** Today's times with both buttons. `query` comes from useAttendanceToday. */
export function TodayCard({ query }) {
  const { office } = useCurrentUser();
  const workday = useWorkday(query.data);
  if (query.isLoading) return <TodaySkeleton />;

  const { attendance, checkIn, checkOut } = workday;
  const { label, figure, hint } = describeWorkday(workday, office);
  const status = attendance && DAY_STATUSES[attendance.status];
  return (
    <GradientCard>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="label" color="onPrimary">
            {label}
          </AppText>
          <AppText variant="display" color="onPrimary" maxFontSizeMultiplier={1.4}>
            {figure}
          </AppText>
          <AppText variant="secondary" color="onPrimary" aria-live="polite">
            {workday.isLocating ? "Finding your location…" : hint}
          </AppText>
        </Column>
        {status && <Badge label={status.label} tone={status.tone} />}
      </Row>
      <Row gap="sm" canWrap>
        <Button
          label="Check in"
          icon="log-in-outline"
          variant="onGradient"
          isBusy={checkIn.isBusy}
          isDisabled={attendance !== null}
          onPress={checkIn.startWrite}
          style={styles.button}
        />
        <Button
          label="Check out"
          icon="log-out-outline"
          variant="onGradient"
          isBusy={checkOut.isBusy}
          isDisabled={attendance === null || attendance.checkOutAt !== null}
          onPress={workday.confirmCheckOut}
          style={styles.button}
        />
      </Row>
      <RefusalSheet write={checkIn} />
      <RefusalSheet write={checkOut} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, marginTop: spacing.xs, paddingHorizontal: spacing.sm },
});
