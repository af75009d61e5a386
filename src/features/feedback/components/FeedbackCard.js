import { StyleSheet } from "react-native";

import { AppText, Avatar, Card, CardTitle, Divider, IconText, Row } from "../../../components";
import { formatAge, formatDateTime } from "../../../helpers/time";
import { useCurrentUser } from "../../session";
import { TARGET_TYPES } from "../lib/feedbackTargets";

/** Leads with the other party: the sender for the recipient, and the recipient for an admin. */
function FeedbackParties({ feedback, children }) {
  const user = useCurrentUser();
  const isReceived = feedback.toId === user.id;
  const senderName = feedback.fromId === user.id ? "you" : feedback.fromName;
  return (
    <Row>
      <Avatar name={isReceived ? feedback.fromName : feedback.toName} />
      <CardTitle
        title={isReceived ? feedback.fromName : `To ${feedback.toName}`}
        subtitle={isReceived ? "To you" : `From ${senderName}`}
      />
      {children}
    </Row>
  );
}

export function FeedbackPreviewCard({ feedback, onPress }) {
  const { text, targetType, targetLabel, createdAt } = feedback;
  return (
    <Card onPress={onPress}>
      <FeedbackParties feedback={feedback}>
        <AppText variant="secondary">{formatAge(createdAt)}</AppText>
      </FeedbackParties>
      <AppText numberOfLines={3}>{text}</AppText>
      {targetType && (
        <>
          <Divider />
          <IconText icon={`${TARGET_TYPES[targetType].icon}-outline`} text={targetLabel} />
        </>
      )}
    </Card>
  );
}

export function FeedbackCard({ feedback }) {
  return (
    <Card>
      <FeedbackParties feedback={feedback} />
      <Divider />
      <AppText selectable style={styles.text}>
        {feedback.text}
      </AppText>
      <IconText icon="time-outline" text={formatDateTime(feedback.createdAt)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 17, lineHeight: 25 },
});
