import { Screen } from "../../components";
import { useColleague } from "../../features/colleagues";
import { SendPersonFeedbackButton } from "../../features/feedback";
import {
  AttendanceSummary,
  InsightsContent,
  PeriodSummary,
  usePersonInsights,
} from "../../features/insights";
import { usePeriodSelection } from "../../features/periods";
import { useCurrentUser } from "../../features/session";
import { joinParts } from "../../helpers/format";
import { ROLES } from "../../helpers/roles";

/** `route.params` is { userId?, period? }. The defaults are the user and this month. */
export function PersonInsightsScreen({ route }) {
  const user = useCurrentUser();
  const { userId = user.id, period = { unit: "month", offset: 0 } } = route.params ?? {};
  const isOwn = userId === user.id;
  const selection = usePeriodSelection(period);
  const query = usePersonInsights(userId, selection.parameters);
  const colleague = useColleague(userId);
  const person = isOwn ? user : colleague;
  return (
    <Screen
      title={isOwn ? "My performance" : (person?.fullName ?? "Performance")}
      subtitle={person && joinParts(ROLES[person.role].label, !person.active && "Deactivated")}
      footer={!isOwn && person?.active && <SendPersonFeedbackButton toId={userId} />}
    >
      <InsightsContent query={query} selection={selection}>
        {(insights) => (
          <>
            <PeriodSummary insights={insights} selection={selection} />
            <AttendanceSummary userId={userId} totals={insights.attendance} />
          </>
        )}
      </InsightsContent>
    </Screen>
  );
}
