import { ActivityIndicator, StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, radius, spacing, useForegroundColor, useTheme } from "../../assets/theme";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import { Touchable } from "./Touchable";

function getVariantColors(variant, isDisabled, { colors, tones }) {
  return {
    primary: { backgroundColor: colors.primary, color: "onPrimary" },
    secondary: { backgroundColor: colors.surfaceVariant, color: "text" },
    tonal: { backgroundColor: tones.accent.tint, color: "accent" },
    danger: { backgroundColor: tones.danger.tint, color: "danger" },
    onGradient: isDisabled
      ? { backgroundColor: colors.onPrimaryMuted, color: "onPrimary" }
      : { backgroundColor: colors.onPrimary, color: "primary" },
  }[variant];
}

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { backgroundColor, color } = getVariantColors(variant, isDisabled, useTheme());
  const spinnerColor = useForegroundColor(color);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {icon && !isBusy && <Icon name={icon} size={19} color={color} />}
      <AppText
        variant="button"
        color={color}
        align="center"
        maxFontSizeMultiplier={isCompact ? 1.4 : 2}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14, lineHeight: 18 },
});
