import { StyleSheet, View } from "react-native";

import { lightTheme, radius, spacing } from "../../../assets/theme";
import { AppText, GradientCard, Icon, Row, Touchable } from "../../../components";
import { formatCount, formatNumber, getInitials } from "../../../helpers/format";
import { formatOrdinal, formatShortName, hasActivity } from "../lib/rankingLabels";

const STEPS = [
  { rank: 2, minHeight: 62 },
  { rank: 1, minHeight: 78 },
  { rank: 3, minHeight: 52 },
];

function StepText(textProps) {
  return <AppText color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3} {...textProps} />;
}

function PodiumStep({ rank, minHeight, row, onPress }) {
  const holder = row ? `${row.fullName}, ${formatCount(row.points, "point")}` : "nobody";
  return (
    <Touchable
      accessible
      role={onPress ? "button" : "img"}
      aria-label={`${formatOrdinal(rank)}: ${holder}`}
      onPress={onPress}
      style={styles.step}
    >
      <View style={[styles.avatar, !row && styles.emptyAvatar]}>
        <AppText variant="strong" color="primary" allowFontScaling={false}>
          {row && getInitials(row.fullName).join("")}
        </AppText>
      </View>
      {row && <StepText variant="label">{formatShortName(row.fullName)}</StepText>}
      <View style={[styles.block, { minHeight }]}>
        <StepText variant="title">{row ? formatNumber(row.points) : "–"}</StepText>
        <Row gap="xs">
          {rank === 1 && <Icon name="trophy" size={12} color="onPrimary" />}
          <StepText variant="caption">{formatOrdinal(rank)}</StepText>
        </Row>
      </View>
    </Touchable>
  );
}

/** `getPressHandler(row)` returns undefined for a row that the user cannot open. */
export function Podium({ rows, getPressHandler }) {
  return (
    <GradientCard style={styles.podium}>
      {STEPS.map((step) => {
        const row = rows.find((item) => item.rank === step.rank && hasActivity(item));
        return (
          <PodiumStep key={step.rank} {...step} row={row} onPress={row && getPressHandler(row)} />
        );
      })}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: "row", alignItems: "flex-end", gap: 10, paddingBottom: 0 },
  step: { flex: 1, alignItems: "center", gap: spacing.xs },
  avatar: {
    width: 46,
    height: 46,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 15,
    backgroundColor: lightTheme.colors.onPrimary,
  },
  emptyAvatar: { backgroundColor: lightTheme.colors.gradientShade },
  block: {
    alignSelf: "stretch",
    alignItems: "center",
    paddingVertical: spacing.xs,
    borderTopLeftRadius: radius.input,
    borderTopRightRadius: radius.input,
    backgroundColor: lightTheme.colors.gradientShade,
  },
});
