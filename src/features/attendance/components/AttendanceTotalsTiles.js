import { Row, StatTile } from "../../../components";
import { DAY_STATUSES } from "../lib/attendanceLabels";

/** @param {{ totals: import("../../../api/schema").components["schemas"]["AttendanceTotals"] }} props */
export function AttendanceTotalsTiles({ totals }) {
  return (
    <Row gap="sm">
      <StatTile {...DAY_STATUSES.present} value={totals?.onTimeCount ?? "–"} />
      <StatTile {...DAY_STATUSES.late} value={totals?.lateCount ?? "–"} />
      <StatTile {...DAY_STATUSES.leave} label="On leave" value={totals?.leaveDayCount ?? "–"} />
    </Row>
  );
}
