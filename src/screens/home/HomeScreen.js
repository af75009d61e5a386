import { QueryScrollContent, Screen } from "../../components";
import {
  HomeSkeleton,
  NeedsAttentionSection,
  Shortcuts,
  TeamTodayCard,
  useHome,
  useHomeHeader,
  WeekCard,
} from "../../features/home";
import { NotificationBell, UnreadHomeSection } from "../../features/notifications";
import { useCurrentUser } from "../../features/session";

function AdminSections({ home }) {
  return (
    <>
      <TeamTodayCard home={home} />
      <NeedsAttentionSection home={home} />
      <UnreadHomeSection home={home} />
    </>
  );
}

function StaffSections({ home }) {
  return (
    <>
      <WeekCard home={home} />
      <Shortcuts role={home.weeklyRanking.role} />
      <UnreadHomeSection home={home} />
      <NeedsAttentionSection home={home} />
    </>
  );
}

export function HomeScreen() {
  const isAdmin = useCurrentUser().role === "admin";
  const query = useHome();
  return (
    <Screen {...useHomeHeader()} action={<NotificationBell home={query.data} />}>
      <QueryScrollContent query={query} skeleton={<HomeSkeleton isAdmin={isAdmin} />}>
        {/* The response decides, because it can reflect a role change before the session does. */}
        {(home) => (home.teamToday ? <AdminSections home={home} /> : <StaffSections home={home} />)}
      </QueryScrollContent>
    </Screen>
  );
}
