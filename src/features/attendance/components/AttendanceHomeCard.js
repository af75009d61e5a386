import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "../../../assets/theme";
import { Badge, Button, Card, ListRow } from "../../../components";
import { joinParts } from "../../../helpers/format";
import { useIsNarrowLayout } from "../../../helpers/useIsNarrowLayout";
import { useCurrentUser } from "../../session";
import { useWorkday } from "../hooks/useWorkday";
import { DAY_STATUSES, formatDuration, formatOfficeTime } from "../lib/attendanceLabels";
import { formatCheckInHint, getWorkedMinutes } from "../lib/currentWorkday";
import { RefusalSheet } from "./RefusalSheet";

function describeWorkday({ today, attendance, now }, office) {
  if (!attendance) {
    const subtitle = formatCheckInHint(today, office, now);
    return { icon: "location", tone: "success", title: "Not checked in", subtitle };
  }
  const { checkInAt, checkOutAt, timeZone, status } = attendance;
  const { icon, tone, label } = DAY_STATUSES[status];
  const duration = formatDuration(getWorkedMinutes(attendance, now));
  if (checkOutAt) {
    const subtitle = joinParts(formatOfficeTime(checkOutAt, timeZone), duration);
    return { icon: "checkmark-done", tone, title: "Checked out", subtitle };
  }
  const subtitle = joinParts(formatOfficeTime(checkInAt, timeZone), label);
  return { icon, tone, title: "Checked in", subtitle };
}

function WorkdayAction({ workday }) {
  const { attendance, checkIn, checkOut, confirmCheckOut } = workday;
  if (!attendance) {
    return (
      <Button isCompact label="Check in" isBusy={checkIn.isBusy} onPress={checkIn.startWrite} />
    );
  }
  if (attendance.checkOutAt) {
    const { label, tone } = DAY_STATUSES[attendance.status];
    return <Badge label={label} tone={tone} />;
  }
  return (
    <Button
      isCompact
      label="Check out"
      variant="secondary"
      isBusy={checkOut.isBusy}
      onPress={confirmCheckOut}
    />
  );
}

export function AttendanceHomeCard({ home }) {
  const navigation = useNavigation();
  const { office } = useCurrentUser();
  const isNarrow = useIsNarrowLayout();
  const workday = useWorkday(home.attendanceToday);
  if (!home.attendanceToday) return null;

  const { icon, subtitle, ...rowProps } = describeWorkday(workday, office);
  return (
    <Card style={styles.card}>
      <ListRow
        {...rowProps}
        icon={isNarrow ? undefined : icon}
        subtitle={workday.isLocating ? "Finding your location…" : subtitle}
        trailing={false}
        onPress={() => navigation.navigate("Attendance")}
        style={styles.summary}
      />
      <WorkdayAction workday={workday} />
      <RefusalSheet write={workday.checkIn} />
      <RefusalSheet write={workday.checkOut} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0, paddingVertical: 0 },
});
