import { StyleSheet, View } from "react-native";

import { spacing } from "../../assets/theme";

/** Vertical layout. `gap` is a key of `spacing`, or "none". */
export function Column({ gap = "md", isFlexible = false, style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap] }, isFlexible && styles.flex, style]} {...viewProps} />;
}

/** Horizontal layout. `gap` is a key of `spacing`, or "none". */
export function Row({ gap = "md", align = "center", justify, canWrap, style, ...viewProps }) {
  const layout = { columnGap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[styles.row, canWrap && styles.wrap, layout, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap", rowGap: spacing.xs },
});
