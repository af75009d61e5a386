import { useNavigation } from "@react-navigation/native";

import { DetailRow, RowGroup, SectionHeader } from "../../../components";
import { formatCount } from "../../../helpers/format";
import { AttendanceTotalsTiles } from "../../attendance";

export function AttendanceSummary({ userId, totals }) {
  const navigation = useNavigation();
  const openCalendar = () => navigation.push("Attendance", { userId });
  return (
    <>
      <SectionHeader title="Attendance" action={{ label: "Calendar", onPress: openCalendar }} />
      <AttendanceTotalsTiles totals={totals} />
      <RowGroup>
        <DetailRow
          label="Worked"
          value={formatCount(Math.round(totals.workedMinutes / 60), "hour")}
        />
        <DetailRow label="Absent" value={formatCount(totals.absentDayCount, "day")} />
        <DetailRow label="Incomplete" value={formatCount(totals.incompleteCount, "day")} />
      </RowGroup>
    </>
  );
}
