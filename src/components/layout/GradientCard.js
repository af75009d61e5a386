import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { lightTheme, radius, spacing, ThemeContext } from "../../assets/theme";

/** The gradient is the same in both themes, so its content always uses the light theme. */
export function GradientCard({ style, children }) {
  return (
    <LinearGradient
      colors={lightTheme.colors.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <ThemeContext value={lightTheme}>{children}</ThemeContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.gradientCard,
    overflow: "hidden",
  },
  circle: {
    position: "absolute",
    borderRadius: radius.full,
    backgroundColor: lightTheme.colors.gradientHighlight,
  },
  topCircle: { width: 170, height: 170, top: -70, right: -55 },
  bottomCircle: { width: 110, height: 110, bottom: -70, left: -50 },
});
