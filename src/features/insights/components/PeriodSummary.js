import { FunnelCard } from "./FunnelCard";
import { TotalsCard } from "./TotalsCard";
import { TrendCard } from "./TrendCard";

/** The totals, trend and funnel of the team or of one person. */
export function PeriodSummary({ insights, selection }) {
  return (
    <>
      <TotalsCard insights={insights} selection={selection} />
      <TrendCard insights={insights} selection={selection} />
      {insights.funnel.submittedCount > 0 && (
        <FunnelCard funnel={insights.funnel} periodLabel={selection.label} />
      )}
    </>
  );
}
