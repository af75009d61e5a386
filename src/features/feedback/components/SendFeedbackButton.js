import { useNavigation } from "@react-navigation/native";

import { Button } from "../../../components";
import { useCurrentUser } from "../../session";

/** Opens the feedback form about a record. It renders for an admin other than the user `toId`. */
export function SendFeedbackButton({ toId, targetType, targetId, targetLabel }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (user.role !== "admin" || toId === user.id) return null;
  const params = { toId, targetType, targetId, targetLabel };
  return (
    <Button
      isCompact
      variant="tonal"
      icon="chatbubble-ellipses-outline"
      label="Send feedback"
      onPress={() => navigation.navigate("FeedbackForm", params)}
    />
  );
}

/** The footer action of an admin's screen about the user `toId`. */
export function SendPersonFeedbackButton({ toId }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Send feedback"
      icon="chatbubble-ellipses"
      onPress={() => navigation.navigate("FeedbackForm", { toId })}
    />
  );
}
