import { getServerNow } from "../../../api/serverClock";
import { useToast } from "../../../components";
import { getChangedFields } from "../../../helpers/formRules";
import { RECRUITER_ROLES } from "../../../helpers/roles";
import { useCurrentUser } from "../../session";
import { useRecordWriter } from "../../sync";
import { getInterviewFields } from "../lib/interviewForm";
import { interviewResource } from "../lib/interviewResource";
import { hasStarted } from "../lib/interviewTimes";

const TOAST_BY_OUTCOME = {
  scheduled: "Interview reopened",
  rescheduled: "Marked as rescheduled",
  cancelled: "Interview cancelled",
};

/** Returns a function that edits `interview`, or creates one when `interview` is undefined. */
export function useSaveInterview(interview) {
  const user = useCurrentUser();
  const { createRecord, updateRecord } = useRecordWriter(interviewResource);
  return function saveInterview(formValues, initialFormValues) {
    const fields = getInterviewFields(formValues);
    if (interview) {
      const changes = getChangedFields(getInterviewFields(initialFormValues), fields);
      return updateRecord(interview, changes);
    }
    // The form hides the outcome of a future interview, so a value chosen earlier is discarded.
    const outcome = hasStarted(fields, getServerNow()) ? fields.outcome : "scheduled";
    const { fullName, ownerId } = formValues.candidate;
    const userId = RECRUITER_ROLES.includes(user.role) ? user.id : ownerId;
    return createRecord({ ...fields, outcome }, { candidateName: fullName, userId });
  };
}

/** Returns a function that saves an outcome of `interview` and reports the result in a toast. */
export function useSaveOutcome(interview) {
  const toast = useToast();
  const { updateRecord } = useRecordWriter(interviewResource);
  return async function saveOutcome(outcome) {
    if (outcome === interview.outcome) return;
    try {
      await updateRecord(interview, { outcome });
      toast.showSuccess(TOAST_BY_OUTCOME[outcome] ?? "Outcome saved");
    } catch (error) {
      toast.showError(error.message);
    }
  };
}
