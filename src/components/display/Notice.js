import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "../../assets/theme";
import { TextButton } from "../controls/TextButton";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const ICON_BY_TONE = { warning: "warning", danger: "alert-circle", success: "checkmark-circle" };

/** `action` is { label, onPress }. */
export function Notice({ tone = "accent", icon, title, message, action }) {
  const { tones } = useTheme();
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon ?? ICON_BY_TONE[tone] ?? "information-circle"} size={18} color={tone} />
      <View style={styles.text}>
        {title && (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="secondary" color={tone}>
            {message}
          </AppText>
        )}
      </View>
      {action && <TextButton {...action} color={tone} isInline />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: spacing.md, borderRadius: radius.input },
  text: { flex: 1 },
});
