import { useNavigation } from "@react-navigation/native";

import { RowGroup, SectionHeader } from "../../../components";
import { useLocalUnreadSummary } from "../hooks/useNotificationQueries";
import { NotificationRow } from "./NotificationRow";

export function UnreadHomeSection({ home }) {
  const navigation = useNavigation();
  const { unreadNotifications } = useLocalUnreadSummary(home);
  if (unreadNotifications.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Unread"
        action={{ label: "Inbox", onPress: () => navigation.navigate("Notifications") }}
      />
      <RowGroup>
        {unreadNotifications.map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      </RowGroup>
    </>
  );
}
