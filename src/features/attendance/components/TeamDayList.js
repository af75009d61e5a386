import { useState } from "react";

import { Badge, CheckableChip, ChipRow, EmptyState, PagedList } from "../../../components";
import { joinParts } from "../../../helpers/format";
import { matchesSearch } from "../../../helpers/search";
import { useTeamDay } from "../hooks/useAttendanceQueries";
import { DAY_STATUSES, formatDaySummary } from "../lib/attendanceLabels";
import { TeamMemberCard } from "./TeamMemberCard";

const GROUPS = {
  all: { label: "All", includesDay: () => true },
  notCheckedIn: {
    label: "Not in",
    includesDay: ({ status }) => ["not_checked_in", "not_due", "absent"].includes(status),
  },
  checkedIn: { label: "In", includesDay: ({ attendance }) => attendance !== null },
  late: { label: "Late", includesDay: ({ attendance }) => attendance?.isLate },
  onLeave: { label: "Leave", includesDay: ({ status }) => status === "leave" },
};

function GroupChips({ members, group, onChange }) {
  return (
    <ChipRow>
      {Object.entries(GROUPS).map(([value, { label, includesDay }]) => (
        <CheckableChip
          key={value}
          role="radio"
          isChecked={value === group}
          label={`${label} · ${members.filter(({ day }) => includesDay(day)).length}`}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}

function renderMember(member) {
  const { label, tone } = DAY_STATUSES[member.day.status];
  return (
    <TeamMemberCard
      member={member}
      date={member.day.date}
      subtitle={joinParts(formatDaySummary(member.day), member.officeName ?? "No office")}
      trailing={<Badge label={label} tone={tone} />}
    />
  );
}

/** Everyone's status on `date`, or on their current work day when `date` is undefined. */
export function TeamDayList({ date, search, initialGroup = "all" }) {
  const [group, setGroup] = useState(initialGroup);
  const query = useTeamDay(date);
  const members = (query.data?.members ?? []).filter(({ fullName }) =>
    matchesSearch([fullName], search),
  );
  const rows = members.filter(({ day }) => GROUPS[group].includesDay(day));
  return (
    <PagedList
      query={{ ...query, rows }}
      header={query.data && <GroupChips members={members} group={group} onChange={setGroup} />}
      renderRow={renderMember}
      emptyState={
        <EmptyState
          isCompact
          icon="people"
          tone="accent"
          title="Nobody here"
          message="Try another group, day or name."
        />
      }
    />
  );
}
