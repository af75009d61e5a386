import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { useTheme } from "../../../assets/theme";
import { AppText } from "../../../components";
import { formatDateAs } from "../../../helpers/time";
import { describeTrend, formatNumber } from "../lib/insightLabels";

const PLOT_HEIGHT = 116;
const CHART_HEIGHT = 146;
const LABEL_WIDTH = 56;
const CHARACTER_WIDTH = 7;
const MIN_AXIS_LABEL_WIDTH = 34;
// Leaves room for the value above the tallest bar.
const HEADROOM_RATIO = 1.2;
const BAR_WIDTH_RATIO = 0.62;
const MUTED_BAR_ALPHA = "59";

function ChartLabel({ isHighlighted, children }) {
  return (
    <AppText
      variant="caption"
      color={isHighlighted ? "text" : "muted"}
      align="center"
      allowFontScaling={false}
      style={[styles.label, !isHighlighted && styles.mutedLabel]}
    >
      {children}
    </AppText>
  );
}

/** Bars for `trend`, with a dashed line at `target`. `highlightIndex` is -1 for no highlight. */
export function TrendChart({ trend, target, highlightIndex }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { buckets, interval } = trend;
  const slotWidth = width / buckets.length;
  const gap = slotWidth * (1 - BAR_WIDTH_RATIO);
  const maxCount = Math.max(...buckets.map((bucket) => bucket.count));

  /** Whether the bar at `index` has a label, when each label needs `labelWidth`. */
  function hasLabel(index, labelWidth) {
    return (buckets.length - 1 - index) % Math.ceil(labelWidth / slotWidth) === 0;
  }

  const bars = buckets.map(({ startDate, count }, index) => {
    const isHighlighted = index === highlightIndex;
    const isMuted = highlightIndex >= 0 && !isHighlighted;
    const renderLabel = (text) => <ChartLabel isHighlighted={isHighlighted}>{text}</ChartLabel>;
    return {
      value: count,
      frontColor: isMuted ? colors.primary + MUTED_BAR_ALPHA : colors.primary,
      labelComponent: () =>
        hasLabel(index, MIN_AXIS_LABEL_WIDTH) &&
        renderLabel(formatDateAs(startDate, interval === "day" ? "ddd" : "M/D")),
      topLabelComponent: () =>
        count > 0 &&
        hasLabel(index, formatNumber(maxCount).length * CHARACTER_WIDTH) &&
        renderLabel(formatNumber(count)),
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
            data={bars}
            width={width}
            height={PLOT_HEIGHT}
            maxValue={Math.max(maxCount, target, 1) * HEADROOM_RATIO}
            noOfSections={1}
            barWidth={slotWidth - gap}
            spacing={gap}
            initialSpacing={gap / 2}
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
  frame: { height: CHART_HEIGHT },
  chart: { position: "absolute", inset: 0, pointerEvents: "none" },
  label: { width: LABEL_WIDTH, alignSelf: "center", fontSize: 11 },
  mutedLabel: { fontWeight: "500" },
});
