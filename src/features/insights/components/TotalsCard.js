import { AppText, Badge, GradientCard, ProgressBar, Row } from "../../../components";
import { formatCount, formatNumber } from "../../../helpers/format";
import { ACTIVITY_KINDS, ActivityTotals, findActivityKind } from "../../periods";
import { describePace } from "../lib/insightLabels";

const SUPPORT_ACTIVITIES = [findActivityKind("interview")];

function TargetProgress({ insights, isCurrent }) {
  const { submissionCount, periodTarget, targetToDate } = insights;
  return (
    <>
      <ProgressBar
        ratio={submissionCount / periodTarget}
        color="onPrimary"
        trackColor="onPrimaryMuted"
      />
      <Row justify="space-between" canWrap>
        <AppText variant="label" color="onPrimary">
          Target: {formatCount(periodTarget, "sub")}
        </AppText>
        {isCurrent && targetToDate < periodTarget && (
          <AppText variant="label" color="onPrimary">
            {formatNumber(targetToDate)} due so far
          </AppText>
        )}
      </Row>
    </>
  );
}

export function TotalsCard({ insights, selection }) {
  const { user, pace, startDate, endDate } = insights;
  return (
    <GradientCard>
      <Row justify="space-between" canWrap>
        <AppText variant="label" color="onPrimary">
          {user ? selection.label : "Whole team"}
        </AppText>
        {pace && <Badge {...describePace(pace, selection.isCurrent)} />}
      </Row>
      <ActivityTotals
        counts={insights}
        filters={{ dateFrom: startDate, dateTo: endDate, userId: user?.id }}
        activities={user?.role === "support" ? SUPPORT_ACTIVITIES : ACTIVITY_KINDS}
      />
      {insights.periodTarget > 0 && (
        <TargetProgress insights={insights} isCurrent={selection.isCurrent} />
      )}
    </GradientCard>
  );
}
