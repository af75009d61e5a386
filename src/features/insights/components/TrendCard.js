import Svg, { Line } from "react-native-svg";

import { useTheme } from "../../../assets/theme";
import { AppText, Card, Row } from "../../../components";
import { formatNumber } from "../../../helpers/format";
import { findActivityKind } from "../../periods";
import { TrendChart } from "./TrendChart";

function TargetLegend({ target }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      <Svg aria-hidden width={13} height={2}>
        <Line x2={13} y1={1} y2={1} stroke={colors.muted} strokeDasharray="5 3" />
      </Svg>
      <AppText variant="secondary">target {formatNumber(target)}</AppText>
    </Row>
  );
}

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
        {trendTarget > 0 && <TargetLegend target={trendTarget} />}
      </Row>
      <TrendChart trend={trend} target={trendTarget} highlightIndex={highlightIndex} />
    </Card>
  );
}
