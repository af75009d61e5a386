import { ScrollView, StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from "../../assets/theme";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import { Touchable } from "./Touchable";

export function Chip({ label, isSelected = false, trailingIcon, ...touchableProps }) {
  const { colors, tones } = useTheme();
  const color = isSelected ? "accent" : "text";
  const fill = isSelected
    ? { backgroundColor: tones.accent.tint, borderColor: tones.accent.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable style={styles.touchTarget} {...touchableProps}>
      <View style={[styles.chip, fill]}>
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One horizontally scrolling line of chips that extends across the screen's gutter. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: "center" },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
