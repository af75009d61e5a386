import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "../../assets/theme";
import { Touchable } from "../controls/Touchable";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function StatTile({ icon, tone, value, label, onPress }) {
  const { tones } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <View style={styles.figure}>
        <Icon name={icon} size={17} color={tone} />
        <AppText variant="title">{value}</AppText>
      </View>
      <AppText variant="caption" color={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: "stretch", padding: spacing.md, borderRadius: radius.card },
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
});
