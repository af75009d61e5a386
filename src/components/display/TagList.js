import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "../../assets/theme";
import { AppText } from "./AppText";

export function TagList({ tags, maxCount = tags.length }) {
  const { colors } = useTheme();
  const hiddenCount = tags.length - maxCount;
  const labels = hiddenCount > 0 ? [...tags.slice(0, maxCount), `+${hiddenCount}`] : tags;
  return (
    <View style={styles.list}>
      {labels.map((label) => (
        <View key={label} style={[styles.tag, { backgroundColor: colors.surfaceVariant }]}>
          <AppText variant="caption" numberOfLines={1}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tag: {
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
  },
});
