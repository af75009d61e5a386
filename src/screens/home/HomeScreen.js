import { QueryScrollContent, Screen } from "../../components";
import { AttendanceHomeCard, TeamAttendanceHomeSection } from "../../features/attendance";
import { SetupChecklistHomeSection } from "../../features/company";
import {
  HomeSkeleton,
  NeedsAttentionSection,
  Shortcuts,
  TeamTodayCard,
  useHome,
  useHomeHeader,
  WeekCard,
} from "../../features/home";
import { InterviewsHomeSection } from "../../features/interviews";
import { NotificationBell, UnreadHomeSection } from "../../features/notifications";
import { RequirementsHomeSection } from "../../features/requirements";
import { useCurrentUser } from "../../features/session";

function AdminSections({ home }) {
  return (
    <>
      <SetupChecklistHomeSection home={home} />
      <TeamTodayCard home={home} />
      <AttendanceHomeCard home={home} />
      <TeamAttendanceHomeSection home={home} />
      <NeedsAttentionSection home={home} />
      <InterviewsHomeSection home={home} />
      <UnreadHomeSection home={home} />
    </>
  );
}

function SupportSections({ home }) {
  return (
    <>
      <AttendanceHomeCard home={home} />
      <WeekCard home={home} />
      <InterviewsHomeSection home={home} />
      <UnreadHomeSection home={home} />
      <Shortcuts role="support" />
    </>
  );
}

function RecruiterSections({ home }) {
  const { role } = home.weeklyRanking;
  const isTechnical = role === "tech_recruiter";
  return (
    <>
      <AttendanceHomeCard home={home} />
      <WeekCard home={home} />
      <Shortcuts role={role} />
      {isTechnical && <RequirementsHomeSection home={home} />}
      <InterviewsHomeSection home={home} />
      <UnreadHomeSection home={home} />
      <NeedsAttentionSection home={home} />
      {!isTechnical && <RequirementsHomeSection home={home} />}
    </>
  );
}

function RoleSections({ home }) {
  // The response decides, because it can reflect a role change before the session does.
  if (home.teamToday) return <AdminSections home={home} />;
  if (home.weeklyRanking.role === "support") return <SupportSections home={home} />;
  return <RecruiterSections home={home} />;
}

export function HomeScreen() {
  const isAdmin = useCurrentUser().role === "admin";
  const query = useHome();
  return (
    <Screen {...useHomeHeader()} action={<NotificationBell home={query.data} />}>
      <QueryScrollContent query={query} skeleton={<HomeSkeleton isAdmin={isAdmin} />}>
        {(home) => <RoleSections home={home} />}
      </QueryScrollContent>
    </Screen>
  );
}
