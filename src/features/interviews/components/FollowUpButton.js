import { useNavigation } from "@react-navigation/native";

import { Button } from "../../../components";
import { useInterviewList } from "../hooks/useInterviewQueries";
import { findFollowUp } from "../lib/interviewSelectors";

const LABELS_BY_OUTCOME = {
  cleared: { schedule: "Schedule next round", view: "View next round" },
  no_show: { schedule: "Schedule again", view: "View new interview" },
  rescheduled: { schedule: "Schedule new time", view: "View new interview" },
};

/** Schedules the interview that follows the closed `interview`, or opens it once it exists. */
export function FollowUpButton({ interview }) {
  const navigation = useNavigation();
  const { id, candidateId, outcome } = interview;
  const labels = LABELS_BY_OUTCOME[outcome];
  const { rows } = useInterviewList({ candidateId }, { enabled: Boolean(labels) });
  if (!labels) return null;

  const followUp = findFollowUp(interview, rows);
  if (followUp) {
    const openFollowUp = () => navigation.push("InterviewDetail", { interviewId: followUp.id });
    return <Button label={labels.view} icon="calendar" onPress={openFollowUp} />;
  }
  const openForm = () => navigation.navigate("InterviewForm", { previousInterviewId: id });
  return <Button label={labels.schedule} icon="calendar" onPress={openForm} />;
}
