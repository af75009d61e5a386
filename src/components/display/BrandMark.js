import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "../../assets/theme";

const BAR_HEIGHTS = [22, 36, 48];

export function BrandMark() {
  const { colors } = useTheme();
  return (
    <LinearGradient aria-hidden colors={colors.gradient} style={styles.mark}>
      {BAR_HEIGHTS.map((height) => (
        <View key={height} style={[styles.bar, { height, backgroundColor: colors.onPrimary }]} />
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 84,
    height: 84,
    borderRadius: 22,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    gap: 6,
    paddingBottom: 18,
  },
  bar: { width: 11, borderRadius: radius.full },
});
