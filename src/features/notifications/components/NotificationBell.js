import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "../../../assets/theme";
import { AppText, IconButton } from "../../../components";
import { useLocalUnreadSummary } from "../hooks/useNotificationQueries";
import { formatUnreadCount } from "../lib/notificationLabels";

export function NotificationBell({ home }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const count = useLocalUnreadSummary(home).unreadNotificationCount;
  const countText = formatUnreadCount(count);
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? `Notifications, ${countText} unread` : "Notifications"}
      onPress={() => navigation.navigate("Notifications")}
    >
      {count > 0 && (
        <View
          style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.surface }]}
        >
          <AppText
            variant="caption"
            color="onPrimary"
            allowFontScaling={false}
            style={styles.count}
          >
            {countText}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: 2,
    right: 1,
    minWidth: 21,
    height: 21,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.full,
  },
  count: { fontSize: 11, lineHeight: 14 },
});
