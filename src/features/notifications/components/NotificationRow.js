import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "../../../assets/theme";
import { AppText, Column, ListRow } from "../../../components";
import { formatAge, formatDateTime } from "../../../helpers/time";
import { usePendingReads } from "../hooks/useMarkRead";
import { useOpenNotification } from "../hooks/useOpenNotification";
import { NOTIFICATION_KINDS } from "../lib/notificationLabels";
import { isNotificationUnread } from "../lib/pendingReads";

export function NotificationRow({ notification, formatCreatedAt = formatAge }) {
  const { colors } = useTheme();
  const openNotification = useOpenNotification();
  const isUnread = isNotificationUnread(notification, usePendingReads());
  const { kind, title, body, createdAt } = notification;
  const { icon, tone } = NOTIFICATION_KINDS[kind];
  const description = `${title}, ${body}, ${formatDateTime(createdAt)}`;
  return (
    <ListRow
      aria-label={isUnread ? `Unread: ${description}` : description}
      icon={isUnread ? icon : `${icon}-outline`}
      tone={isUnread ? tone : "neutral"}
      title={title}
      subtitle={body}
      trailing={
        <Column gap="sm" style={styles.status}>
          <AppText variant="secondary">{formatCreatedAt(createdAt)}</AppText>
          {isUnread && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
        </Column>
      }
      onPress={() => openNotification(notification)}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: "flex-start", alignItems: "flex-end", paddingTop: 2 },
  dot: { width: 10, height: 10, borderRadius: radius.full },
});
