import { useState } from "react";

import { Row, Screen } from "../../components";
import { ExportButton } from "../../features/exports";
import {
  Breakdown,
  InsightsContent,
  PeriodSummary,
  useTeamInsights,
} from "../../features/insights";
import { LiveBadge } from "../../features/live";
import { usePeriodSelection } from "../../features/periods";

export function InsightsScreen() {
  const selection = usePeriodSelection({ unit: "month", offset: 0 });
  const [group, setGroup] = useState("person");
  const query = useTeamInsights(selection.parameters);
  return (
    <Screen
      title="Insights"
      subtitle={selection.label}
      action={
        <Row gap="none">
          <LiveBadge />
          <ExportButton
            kind="submissions"
            filters={{ dateFrom: selection.startDate, dateTo: selection.endDate }}
          />
        </Row>
      }
    >
      <InsightsContent query={query} selection={selection}>
        {(insights) => (
          <>
            <PeriodSummary insights={insights} selection={selection} />
            <Breakdown
              people={insights.people}
              selection={selection}
              group={group}
              onChangeGroup={setGroup}
            />
          </>
        )}
      </InsightsContent>
    </Screen>
  );
}
