import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { spacing, useTheme } from "../../../assets/theme";
import { AppText } from "../../../components";
import { formatNumber } from "../../../helpers/format";
import { formatDateAs } from "../../../helpers/time";
import { describeTrend } from "../lib/insightLabels";

const PLOT_HEIGHT = 104;
const CHART_HEIGHT = 144;
const LABEL_WIDTH = 48;
const MIN_LABEL_SPACING = { day: 32, week: 38 };
// The chart clips its content, so the outer labels need room beside the bars.
const EDGE_PADDING = 8;
const BAR_WIDTH_RATIO = 0.62;
const MUTED_BAR_ALPHA = "66";

function BarLabel({ count, dateText, isHighlighted }) {
  const textProps = { variant: "caption", align: "center", allowFontScaling: false };
  return (
    <View style={styles.label}>
      <AppText {...textProps} color={isHighlighted ? "primary" : "text"}>
        {count > 0 ? formatNumber(count) : "–"}
      </AppText>
      <AppText {...textProps} color="muted" style={styles.date}>
        {dateText}
      </AppText>
    </View>
  );
}

/** Bars for `trend`, with a dashed line at `target`. `highlightIndex` is -1 for no highlight. */
export function TrendChart({ trend, target, highlightIndex }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { buckets, interval } = trend;
  const slotWidth = (width - 2 * EDGE_PADDING) / buckets.length;
  const gap = slotWidth * (1 - BAR_WIDTH_RATIO);
  const barsPerLabel = Math.ceil(MIN_LABEL_SPACING[interval] / slotWidth);

  // BarChart applies initialSpacing to two nested views, so an empty bar provides the padding.
  const spacer = { value: 0, barWidth: EDGE_PADDING, spacing: gap / 2 };
  const bars = buckets.map(({ startDate, count }, index) => {
    const isHighlighted = index === highlightIndex;
    const isMuted = highlightIndex >= 0 && !isHighlighted;
    const hasLabel = (buckets.length - 1 - index) % barsPerLabel === 0;
    const dateText = formatDateAs(startDate, interval === "day" ? "ddd" : "M/D");
    return {
      value: count,
      frontColor: isMuted ? colors.primary + MUTED_BAR_ALPHA : colors.primary,
      labelComponent: () =>
        hasLabel && <BarLabel count={count} dateText={dateText} isHighlighted={isHighlighted} />,
    };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={describeTrend(trend)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      <View aria-hidden style={styles.chart}>
        {width > 0 && (
          <BarChart
            data={[spacer, ...bars]}
            width={width}
            height={PLOT_HEIGHT}
            maxValue={Math.max(1, target, ...buckets.map((bucket) => bucket.count))}
            noOfSections={1}
            barWidth={slotWidth - gap}
            spacing={gap}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={6}
            barBorderTopRightRadius={6}
            disablePress
            disableScroll
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={0}
            xAxisTextNumberOfLines={2}
            xAxisColor={colors.border}
            showReferenceLine1={target > 0}
            referenceLine1Position={target}
            referenceLine1Config={{ color: colors.muted, width, dashWidth: 5, dashGap: 4 }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT, marginTop: spacing.sm },
  chart: { position: "absolute", inset: 0, pointerEvents: "none" },
  label: { width: LABEL_WIDTH, alignSelf: "center" },
  date: { fontSize: 11, fontWeight: "500" },
});
