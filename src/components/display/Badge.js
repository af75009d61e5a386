import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "../../assets/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function Badge({ label, tone = "neutral", icon }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="caption" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
});
