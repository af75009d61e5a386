import { StyleSheet } from "react-native";

import { spacing } from "../../../assets/theme";
import { AppText, Column, IconTile } from "../../../components";

export function StepSummary({ icon, tone, title, message }) {
  return (
    <Column gap="sm" style={styles.summary}>
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText role="heading" aria-level={2} aria-live="polite" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
});
