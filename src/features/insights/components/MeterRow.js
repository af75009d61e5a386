import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "../../../assets/theme";
import { AppText, Icon, ProgressBar, Row, Touchable } from "../../../components";

/** A labelled bar. `note` precedes `value`, and `detail` is a line under the bar. */
export function MeterRow({ label, note, value, detail, ratio, tone, onPress }) {
  return (
    <Touchable
      accessible
      onPress={onPress}
      style={[styles.meter, onPress && !detail && styles.touchTarget]}
    >
      <Row gap="xs">
        <AppText variant="label" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="secondary" align="right" style={styles.figures}>
          {note ? `${note} · ` : null}
          <AppText variant="label">{value}</AppText>
        </AppText>
        {onPress && <Icon name="chevron-forward" size={14} color="muted" />}
      </Row>
      <ProgressBar ratio={ratio} color={tone} />
      {detail && <AppText variant="secondary">{detail}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs, justifyContent: "center" },
  // Without a detail line, the content is shorter than a touch target.
  touchTarget: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.xs },
  label: { flex: 1 },
  figures: { maxWidth: "60%" },
});
