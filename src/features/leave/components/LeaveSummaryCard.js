import { StyleSheet } from "react-native";

import { spacing } from "../../../assets/theme";
import { AppText, Column, GradientCard, Row } from "../../../components";
import { useLeaveSummary } from "../hooks/useLeave";
import { LEAVE_TYPES } from "../lib/leaveLabels";

export function LeaveSummaryCard() {
  const { data: summary } = useLeaveSummary();
  return (
    <GradientCard style={styles.card}>
      <AppText variant="label" color="onPrimary">
        {summary ? `Approved days in ${summary.year}` : "Approved days"}
      </AppText>
      <Row canWrap>
        {Object.entries(LEAVE_TYPES).map(([type, { label }]) => (
          <Column key={type} accessible gap="none" style={styles.figure}>
            <AppText variant="display" color="onPrimary">
              {summary?.dayCountsByType[type] ?? "–"}
            </AppText>
            <AppText variant="label" color="onPrimary">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs },
  figure: { flexGrow: 1 },
});
