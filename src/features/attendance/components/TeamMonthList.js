import { AppText, Badge, NoMatchState, PagedList, Row } from "../../../components";
import { formatCount, joinParts } from "../../../helpers/format";
import { useTeamMonth } from "../hooks/useAttendanceQueries";
import { DAY_STATUSES, formatDuration } from "../lib/attendanceLabels";
import { formatMonthParameter } from "../lib/months";
import { TeamMemberCard } from "./TeamMemberCard";

function TotalsBadges({ totals }) {
  const counts = Object.entries({
    present: totals.onTimeCount,
    late: totals.lateCount,
    incomplete: totals.incompleteCount,
    absent: totals.absentDayCount,
    leave: totals.leaveDayCount,
  }).filter(([, count]) => count > 0);
  if (counts.length === 0) return null;
  return (
    <Row canWrap gap="xs">
      {counts.map(([status, count]) => {
        const { label, tone } = DAY_STATUSES[status];
        return <Badge key={status} label={`${count} ${label.toLowerCase()}`} tone={tone} />;
      })}
    </Row>
  );
}

/** Everyone's totals for the month of `date`. */
export function TeamMonthList({ date, search }) {
  const query = useTeamMonth({ month: formatMonthParameter(date), search });
  return (
    <PagedList
      query={query}
      renderRow={(member) => (
        <TeamMemberCard
          member={member}
          date={date}
          subtitle={joinParts(
            member.officeName ?? "No office",
            formatCount(member.totals.checkedInCount, "day"),
          )}
          trailing={
            <AppText variant="strong">{formatDuration(member.totals.workedMinutes)}</AppText>
          }
        >
          <TotalsBadges totals={member.totals} />
        </TeamMemberCard>
      )}
      emptyState={<NoMatchState />}
    />
  );
}
