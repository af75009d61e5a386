import { StyleSheet, View } from "react-native";

import { spacing } from "../../assets/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function IconText({ icon, text, color = "muted" }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="secondary" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    flexShrink: 1,
    maxWidth: "100%",
  },
  text: { flexShrink: 1 },
});
