import { useNavigation } from "@react-navigation/native";

import { DetailRow, Row, RowGroup, SectionHeader, StatTile } from "../../../components";
import { formatCount } from "../../../helpers/format";

export function AttendanceSummary({ userId, totals }) {
  const navigation = useNavigation();
  const openCalendar = () => navigation.push("Attendance", { userId });
  return (
    <>
      <SectionHeader title="Attendance" action={{ label: "Calendar", onPress: openCalendar }} />
      <Row gap="sm">
        <StatTile
          icon="checkmark-circle"
          tone="success"
          value={totals.onTimeCount}
          label="On time"
        />
        <StatTile icon="alarm" tone="warning" value={totals.lateCount} label="Late" />
        <StatTile icon="sunny" tone="violet" value={totals.leaveDayCount} label="On leave" />
      </Row>
      <RowGroup>
        <DetailRow
          label="Worked"
          value={formatCount(Math.round(totals.workedMinutes / 60), "hour")}
        />
        <DetailRow label="Absent" value={formatCount(totals.absentDayCount, "day")} />
        <DetailRow label="No check-out" value={formatCount(totals.incompleteCount, "day")} />
      </RowGroup>
    </>
  );
}
