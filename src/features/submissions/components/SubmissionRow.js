import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { radius, spacing, useTheme } from "../../../assets/theme";
import {
  AppText,
  Divider,
  Icon,
  IconButton,
  Row,
  TextButton,
  Touchable,
} from "../../../components";
import { useCurrentUser } from "../../session";
import { useSubmissionActions } from "../hooks/useSubmissionActions";
import { canEditSubmission, SUBMISSION_STATUSES } from "../lib/submissionStatuses";
import { SubmissionCard } from "./SubmissionCard";

const SWIPE_TARGETS_BY_STATUS = {
  submitted: ["interview", "placed", "rejected"],
  interview: ["withdrawn", "placed", "rejected"],
  placed: ["interview", "withdrawn", "rejected"],
  rejected: ["interview", "placed", "submitted"],
  withdrawn: ["interview", "placed", "submitted"],
};

function SwipeAction({ status, onPress }) {
  const { tones } = useTheme();
  const { label, tone, icon } = SUBMISSION_STATUSES[status];
  return (
    <Touchable
      aria-label={`Move to ${label}`}
      onPress={onPress}
      style={[styles.action, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={22} color={tone} />
      <AppText variant="caption" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of the history. A swipe offers three statuses, and its button calls `onOpenStatuses`. */
export function SubmissionRow({ submission, showFollowUp, onPress, onOpenStatuses }) {
  const { changeStatus, recordFollowUp } = useSubmissionActions();
  const canEdit = canEditSubmission(submission, useCurrentUser());
  const swipeableRef = useRef(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const { width: windowWidth } = useWindowDimensions();

  function selectStatus(status) {
    swipeableRef.current.close();
    changeStatus(submission, status);
  }

  // A closed row renders no actions, so that a screen reader does not reach them.
  const renderActions = () => (
    <Row style={styles.actions}>
      {isRevealed &&
        SWIPE_TARGETS_BY_STATUS[submission.status].map((status) => (
          <SwipeAction key={status} status={status} onPress={() => selectStatus(status)} />
        ))}
    </Row>
  );
  const description = `${submission.candidateName} at ${submission.client}`;
  const statusButton = (
    <IconButton
      icon="ellipsis-vertical"
      size={18}
      color="muted"
      label={`Change status: ${description}`}
      onPress={() => onOpenStatuses(submission)}
    />
  );
  const followUpButton = showFollowUp && (
    <>
      <Divider />
      <TextButton
        label="Followed up"
        aria-label={`Followed up: ${description}`}
        onPress={() => recordFollowUp(submission)}
      />
    </>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={canEdit}
      overshootRight={false}
      rightThreshold={48}
      // A closed row leaves a swipe to the right to the back gesture of iOS.
      dragOffsetFromLeftEdge={isRevealed ? undefined : windowWidth}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.container}
    >
      <SubmissionCard
        showCandidate
        submission={submission}
        onPress={onPress}
        action={canEdit && statusButton}
        footer={canEdit && followUpButton}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "visible" },
  actions: { width: 240, alignItems: "stretch", columnGap: 6, paddingLeft: 6 },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radius.card,
  },
});
