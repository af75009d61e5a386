import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import {
  Button,
  ListRow,
  OptionPicker,
  Row,
  RowGroup,
  Sheet,
  useConfirmation,
} from "../../../components";
import { useNow } from "../../../helpers/useNow";
import { useSaveOutcome } from "../hooks/useInterviewWrites";
import { INTERVIEW_OUTCOMES } from "../lib/interviewLabels";
import { getInterviewPhase } from "../lib/interviewTimes";
import { FollowUpButton } from "./FollowUpButton";

const OUTCOME_OPTIONS = [
  { value: "cleared", icon: "checkmark-circle", hint: "The candidate moves forward" },
  { value: "rejected", icon: "close-circle", hint: "The client passed on the candidate" },
  { value: "no_show", icon: "person-remove", hint: "The candidate didn't attend" },
  { value: "rescheduled", icon: "hourglass", hint: "It didn't take place and needs a new time" },
  { value: "cancelled", icon: "ban", hint: "It didn't take place and earns no points" },
  { value: "scheduled", icon: "calendar", hint: "Reopen this interview" },
].map((option) => ({ ...option, ...INTERVIEW_OUTCOMES[option.value] }));

function OutcomeButton({ interview, ...buttonProps }) {
  const saveOutcome = useSaveOutcome(interview);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const options = OUTCOME_OPTIONS.filter(({ value }) => value !== interview.outcome);
  return (
    <>
      <Button onPress={() => setIsPickerVisible(true)} {...buttonProps} />
      {isPickerVisible && (
        <OptionPicker
          title="How did it go?"
          options={options}
          onSelect={saveOutcome}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}

function RescheduleButton({ interview }) {
  const navigation = useNavigation();
  const saveOutcome = useSaveOutcome(interview);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openTimeForm() {
    setIsSheetVisible(false);
    navigation.navigate("InterviewForm", { interviewId: interview.id, isTimeOnly: true });
  }

  function markRescheduled() {
    setIsSheetVisible(false);
    saveOutcome("rescheduled");
  }

  return (
    <>
      <Button
        isCompact
        variant="tonal"
        label="Reschedule"
        onPress={() => setIsSheetVisible(true)}
        style={styles.sharedWidth}
      />
      {isSheetVisible && (
        <Sheet title="Reschedule" onClose={() => setIsSheetVisible(false)}>
          <RowGroup>
            <ListRow
              icon="calendar"
              tone="accent"
              title="Pick a new time"
              subtitle="Moves this interview and its reminder"
              onPress={openTimeForm}
            />
            <ListRow
              icon="hourglass"
              tone="warning"
              title="No new time yet"
              subtitle="Marks it as rescheduled for now"
              onPress={markRescheduled}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

function CancelButton({ interview }) {
  const requestConfirmation = useConfirmation();
  const saveOutcome = useSaveOutcome(interview);

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      icon: "calendar-clear",
      title: "Cancel this interview?",
      message: "It stays in your history, with no reminder and no points.",
      confirmLabel: "Yes, cancel it",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (isConfirmed) await saveOutcome("cancelled");
  }

  return (
    <Button
      isCompact
      variant="danger"
      label="Cancel interview"
      onPress={handlePress}
      style={styles.sharedWidth}
    />
  );
}

/** The footer of Interview Detail, for a user who may edit `interview`. */
export function InterviewActions({ interview }) {
  const phase = getInterviewPhase(interview, useNow());
  if (phase === "closed") {
    return (
      <>
        <FollowUpButton interview={interview} />
        <OutcomeButton interview={interview} isCompact variant="tonal" label="Change outcome" />
      </>
    );
  }
  return (
    <>
      {phase !== "upcoming" && (
        <OutcomeButton interview={interview} label="Record outcome" icon="checkmark-circle" />
      )}
      <Row canWrap gap="sm">
        <RescheduleButton interview={interview} />
        <CancelButton interview={interview} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  sharedWidth: { flexGrow: 1 },
});
