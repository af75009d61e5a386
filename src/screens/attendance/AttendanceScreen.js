import { useState } from "react";

import { Screen, ScrollContent } from "../../components";
import {
  AttendanceLinks,
  AttendanceMonth,
  formatMonthParameter,
  formatOfficeName,
  TodayCard,
  useAttendanceCalendar,
  useAttendanceToday,
} from "../../features/attendance";
import { useColleague } from "../../features/colleagues";
import { ExportButton } from "../../features/exports";
import { useCurrentUser } from "../../features/session";
import { joinParts } from "../../helpers/format";
import { formatTimeZone } from "../../helpers/timeZones";

/** Returns the props of an AttendanceMonth that starts at the month of `initialDate`. */
function useMonthProps(userId, initialDate) {
  const [monthDate, setMonthDate] = useState(initialDate);
  const query = useAttendanceCalendar({
    userId,
    month: monthDate && formatMonthParameter(monthDate),
  });
  return { query, monthDate, onChangeMonth: setMonthDate };
}

function formatSubtitle(officeName, timeZone) {
  return officeName
    ? joinParts(formatOfficeName(officeName), formatTimeZone(timeZone))
    : "No office";
}

function OwnAttendance({ initialDate }) {
  const { role, office } = useCurrentUser();
  const todayQuery = useAttendanceToday();
  const monthProps = useMonthProps(undefined, initialDate);
  return (
    <Screen title="Attendance" subtitle={formatSubtitle(office?.name, office?.timeZone)}>
      <ScrollContent
        onRefresh={() => Promise.all([todayQuery.refetch(), monthProps.query.refetch()])}
      >
        <TodayCard query={todayQuery} />
        {role === "admin" && <AttendanceLinks />}
        <AttendanceMonth isOwn {...monthProps} />
        {role !== "admin" && <AttendanceLinks />}
      </ScrollContent>
    </Screen>
  );
}

function ColleagueAttendance({ userId, initialDate }) {
  const colleague = useColleague(userId);
  const monthProps = useMonthProps(userId, initialDate);
  const calendar = monthProps.query.data;
  const month = monthProps.monthDate && formatMonthParameter(monthProps.monthDate);
  return (
    <Screen
      title={colleague?.fullName ?? "Attendance"}
      subtitle={calendar && formatSubtitle(calendar.user.officeName, calendar.timeZone)}
      action={<ExportButton kind="attendance" filters={{ userId, month }} />}
    >
      <ScrollContent onRefresh={monthProps.query.refetch}>
        <AttendanceMonth isOwn={false} {...monthProps} />
      </ScrollContent>
    </Screen>
  );
}

export function AttendanceScreen({ route }) {
  const user = useCurrentUser();
  const { userId = user.id, date } = route.params ?? {};
  if (userId === user.id) return <OwnAttendance initialDate={date} />;
  return <ColleagueAttendance userId={userId} initialDate={date} />;
}
