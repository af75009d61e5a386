import { StyleSheet } from "react-native";

import { lightTheme, radius, spacing } from "../../../assets/theme";
import { AppText, Column, GradientCard, Row } from "../../../components";
import { formatCount, formatNumber } from "../../../helpers/format";
import { ACTIVITY_KINDS } from "../../periods";
import { useCurrentUser } from "../../session";
import { formatStanding } from "../lib/rankingLabels";

export function ScoreCard({ row }) {
  const { pointWeights } = useCurrentUser().company;
  return (
    <GradientCard>
      <Row justify="space-between" align="baseline" canWrap>
        <AppText variant="display" color="onPrimary">
          {formatCount(row.points, "pt")}
        </AppText>
        <AppText variant="label" color="onPrimary">
          {formatStanding(row)}
        </AppText>
      </Row>
      <Column gap="sm" style={styles.terms}>
        {ACTIVITY_KINDS.map(({ kind, countField }) => (
          <Row key={kind} accessible>
            <AppText color="onPrimary" style={styles.term}>
              {formatCount(row[countField], kind)} × {pointWeights[kind]}
            </AppText>
            <AppText variant="strong" color="onPrimary">
              {formatNumber(row[countField] * pointWeights[kind])}
            </AppText>
          </Row>
        ))}
      </Column>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  terms: {
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: lightTheme.colors.gradientShade,
  },
  term: { flex: 1 },
});
