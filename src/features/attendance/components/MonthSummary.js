import { Badge, DetailRow, ListRow, RowGroup, SectionHeader } from "../../../components";
import { formatCount, joinParts } from "../../../helpers/format";
import { formatDateAs } from "../../../helpers/time";
import {
  DAY_STATUSES,
  formatDaySummary,
  formatDuration,
  formatWorkDate,
} from "../lib/attendanceLabels";

/** The days of `calendar` that lack a check-in or check-out, and the month's totals. */
export function MonthSummary({ calendar, onSelectDate }) {
  const { days, totals, pendingCorrectionDates } = calendar;
  const missedDays = days.filter(({ status }) => status === "incomplete" || status === "absent");

  function renderDay(day) {
    const { label, icon, tone } = DAY_STATUSES[day.status];
    const isPending = pendingCorrectionDates.includes(day.date);
    return (
      <ListRow
        key={day.date}
        icon={icon}
        tone={tone}
        title={joinParts(formatWorkDate(day.date), label)}
        subtitle={formatDaySummary(day) || "No check-in"}
        trailing={isPending ? <Badge label="Pending" tone="warning" /> : undefined}
        onPress={() => onSelectDate(day.date)}
      />
    );
  }

  return (
    <>
      {missedDays.length > 0 && <RowGroup>{missedDays.reverse().map(renderDay)}</RowGroup>}
      <SectionHeader title={`${formatDateAs(days[0].date, "MMMM")} totals`} />
      <RowGroup>
        <DetailRow label="Worked" value={formatCount(totals.checkedInCount, "day")} />
        <DetailRow label="Hours" value={formatDuration(totals.workedMinutes)} />
        <DetailRow label="Incomplete" value={formatCount(totals.incompleteCount, "day")} />
        <DetailRow label="Absent" value={formatCount(totals.absentDayCount, "day")} />
      </RowGroup>
    </>
  );
}
