import { getChangedFields } from "../../../helpers/formRules";
import { useCurrentUser } from "../../session";
import { useRecordWriter } from "../../sync";
import { getSubmissionFields } from "../lib/submissionForm";
import { submissionResource } from "../lib/submissionResource";

/** Returns a function that edits `submission`, or creates one when `submission` is undefined. */
export function useSaveSubmission(submission) {
  const user = useCurrentUser();
  const { createRecord, updateRecord } = useRecordWriter(submissionResource);
  const getFields = (formValues) => getSubmissionFields(formValues, user.company.timeZone);

  return function saveSubmission(formValues, initialFormValues) {
    const fields = getFields(formValues);
    if (submission) {
      return updateRecord(submission, getChangedFields(getFields(initialFormValues), fields));
    }
    const { candidate } = formValues;
    return createRecord(
      { ...fields, candidateId: candidate.id, status: "submitted" },
      { candidateName: candidate.fullName, userId: user.id },
    );
  };
}

/** Returns a function that marks `submission` as placed, or changes its placement's dates. */
export function useSavePlacement(submission) {
  const { updateRecord } = useRecordWriter(submissionResource);
  return function savePlacement(dates, initialDates) {
    const isPlaced = submission.status === "placed";
    const changes = isPlaced
      ? getChangedFields(initialDates, dates)
      : { ...dates, status: "placed" };
    return updateRecord(submission, changes);
  };
}
