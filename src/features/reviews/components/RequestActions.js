import { StyleSheet } from "react-native";

import { Button, Row, TextInputBox, useConfirmation } from "../../../components";
import { useDecision } from "../hooks/useRequestWrites";

const MAX_COMMENT_LENGTH = 500;

export function ReviewActions({ resource, request, comment, onChangeComment }) {
  const { sendDecision, busyDecision } = useDecision(resource, request.id);
  const getButtonProps = (decision) => ({
    isCompact: true,
    isBusy: busyDecision === decision,
    isDisabled: busyDecision !== null && busyDecision !== decision,
    onPress: () => sendDecision(decision, comment),
    style: styles.button,
  });
  return (
    <>
      <TextInputBox
        aria-label={`Comment for ${request.userName}`}
        placeholder="Add a comment (optional)"
        maxLength={MAX_COMMENT_LENGTH}
        enterKeyHint="done"
        value={comment}
        onChangeText={onChangeComment}
      />
      <Row gap="sm">
        <Button label="Reject" variant="secondary" {...getButtonProps("reject")} />
        <Button label="Approve" {...getButtonProps("approve")} />
      </Row>
    </>
  );
}

export function CancelButton({ resource, request, isOwn }) {
  const requestConfirmation = useConfirmation();
  const { sendDecision, busyDecision } = useDecision(resource, request.id);
  const noun = request.status === "pending" ? "request" : resource.label.toLowerCase();

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      icon: "close-circle",
      title: `Cancel this ${request.status} ${noun}?`,
      message: isOwn ? "You can send a new one later." : `${request.userName} will be notified.`,
      confirmLabel: "Yes, cancel it",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (isConfirmed) await sendDecision("cancel");
  }

  return (
    <Button
      isCompact
      label={`Cancel ${noun}`}
      variant="secondary"
      isBusy={busyDecision !== null}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
