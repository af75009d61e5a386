import { useNavigation } from "@react-navigation/native";

import { RowGroup, SectionHeader } from "../../../components";
import { NotificationRow } from "./NotificationRow";

export function UnreadHomeSection({ home }) {
  const navigation = useNavigation();
  if (!home?.unreadNotifications?.length) return null;
  return (
    <>
      <SectionHeader
        title="Unread"
        action={{ label: "Inbox", onPress: () => navigation.navigate("Notifications") }}
      />
      <RowGroup>
        {home.unreadNotifications.map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      </RowGroup>
    </>
  );
}
