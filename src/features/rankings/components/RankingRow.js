import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { radius, spacing, useTheme } from "../../../assets/theme";
import { AppText, Column, Icon, Row, Touchable } from "../../../components";
import { formatNumber } from "../../../helpers/format";
import { useIsNarrowLayout } from "../../../helpers/useIsNarrowLayout";
import { useRankTransition } from "../hooks/useRankTransition";
import { describeRow, formatActivity, formatGap, hasActivity } from "../lib/rankingLabels";

function RankChange({ rankChange }) {
  const isUp = rankChange > 0;
  const color = isUp ? "success" : "danger";
  return (
    <Row gap="none">
      <Icon name={isUp ? "caret-up" : "caret-down"} size={12} color={color} />
      <AppText variant="caption" color={color}>
        {Math.abs(rankChange)}
      </AppText>
    </Row>
  );
}

/** Consecutive rows join into one card, whose corners `isFirst` and `isLast` round. */
export function RankingRow({ row, isOwn, isFirst, isLast, onPress }) {
  const { colors, tones } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const surface = {
    backgroundColor: isOwn ? tones.accent.tint : colors.surface,
    borderColor: colors.border,
  };
  return (
    <Animated.View {...useRankTransition(row.rank)}>
      <Touchable
        accessible
        role={onPress ? "button" : "group"}
        aria-label={describeRow(row, isOwn)}
        onPress={onPress}
        style={[styles.row, surface, isFirst && styles.firstRow, isLast && styles.lastRow]}
      >
        <AppText variant="strong" align="center" style={styles.rank}>
          {row.rank}
        </AppText>
        <Column gap="none" isFlexible>
          <AppText variant="strong" numberOfLines={2}>
            {isOwn ? `${row.fullName} (you)` : row.fullName}
          </AppText>
          <AppText variant="secondary">{formatActivity(row)}</AppText>
          {isOwn && hasActivity(row) && (
            <AppText variant="label" color="accent">
              {formatGap(row)}
            </AppText>
          )}
        </Column>
        <View style={isNarrow ? styles.stackedScore : styles.score}>
          {Boolean(row.rankChange) && <RankChange rankChange={row.rankChange} />}
          <AppText variant="title">{formatNumber(row.points)}</AppText>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  rank: { minWidth: 32 },
  score: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stackedScore: { flexDirection: "column-reverse", alignItems: "flex-end" },
});
