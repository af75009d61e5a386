import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "../../../assets/theme";
import { AppText, Column, IconTile, Row, Touchable } from "../../../components";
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
    <Touchable
      aria-label={isUnread ? `Unread: ${description}` : description}
      onPress={() => openNotification(notification)}
      style={styles.row}
    >
      <View>
        <IconTile icon={isUnread ? icon : `${icon}-outline`} tone={isUnread ? tone : "neutral"} />
        {isUnread && (
          <View
            style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.surface }]}
          />
        )}
      </View>
      <Column gap="none" isFlexible>
        <Row gap="sm" align="baseline">
          <AppText variant="strong" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="secondary">{formatCreatedAt(createdAt)}</AppText>
        </Row>
        {Boolean(body) && (
          <AppText variant="secondary" numberOfLines={3}>
            {body}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  dot: {
    position: "absolute",
    top: -3,
    right: -3,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
