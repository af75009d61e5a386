import { AppText, Card, Row } from "../../../components";
import { findActivityKind } from "../../periods";
import { formatNumber } from "../lib/insightLabels";
import { TrendChart } from "./TrendChart";

export function TrendCard({ insights, selection }) {
  const { trend, trendTarget } = insights;
  const { label } = findActivityKind(trend.kind);
  const highlightIndex = selection.isCurrent
    ? trend.buckets.findLastIndex(({ startDate }) => startDate <= selection.today)
    : -1;
  return (
    <Card>
      <Row gap="sm" justify="space-between" canWrap>
        <AppText role="heading" aria-level={2} variant="strong">
          {label} per {trend.interval}
        </AppText>
        {trendTarget > 0 && (
          <AppText variant="secondary">– – target {formatNumber(trendTarget)}</AppText>
        )}
      </Row>
      <TrendChart trend={trend} target={trendTarget} highlightIndex={highlightIndex} />
    </Card>
  );
}
