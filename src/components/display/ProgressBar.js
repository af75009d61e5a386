import { StyleSheet, View } from "react-native";

import { radius, useForegroundColor, useTheme } from "../../assets/theme";

/** Decorative: the adjacent text must state the figures. */
export function ProgressBar({ ratio, color = "accent", trackColor = "surfaceVariant" }) {
  const { colors } = useTheme();
  const backgroundColor = useForegroundColor(color);
  const width = `${Math.min(Math.max(ratio, 0), 1) * 100}%`;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, ratio > 0 && styles.nonEmptyFill, { width, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.full },
  nonEmptyFill: { minWidth: 8 },
});
