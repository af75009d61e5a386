import { useNavigation } from "@react-navigation/native";

import { getServerNow } from "../../../api/serverClock";
import { useConfirmation, useToast } from "../../../components";
import { useRecordWriter } from "../../sync";
import { submissionResource } from "../lib/submissionResource";
import { SUBMISSION_STATUSES } from "../lib/submissionStatuses";

/** The one-tap edits of a submission. Each reports its result in a toast. */
export function useSubmissionActions() {
  const navigation = useNavigation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const { updateRecord } = useRecordWriter(submissionResource);

  async function saveChanges(submission, changes, successMessage) {
    try {
      await updateRecord(submission, changes);
      toast.showSuccess(successMessage);
    } catch (error) {
      toast.showError(error.message);
    }
  }

  function confirmPlacementRemoval({ candidateName, client }) {
    return requestConfirmation({
      icon: "ribbon",
      title: "Remove this placement?",
      message: `${candidateName} will no longer be placed at ${client}, and the placement's points come off the rankings.`,
      confirmLabel: "Remove placement",
      cancelLabel: "Keep placement",
      isDestructive: true,
    });
  }

  async function changeStatus(submission, status) {
    if (status === submission.status) return;
    if (status === "placed") {
      navigation.navigate("PlacementForm", { submissionId: submission.id });
      return;
    }
    if (submission.status === "placed" && !(await confirmPlacementRemoval(submission))) return;
    await saveChanges(submission, { status }, `Moved to ${SUBMISSION_STATUSES[status].label}`);
  }

  function recordFollowUp(submission) {
    const followedUpAt = getServerNow().toISOString();
    return saveChanges(submission, { followedUpAt }, "Follow-up recorded");
  }

  return { changeStatus, recordFollowUp };
}
