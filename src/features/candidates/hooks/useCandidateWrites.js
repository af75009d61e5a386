import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { getChangedFields } from "../../../helpers/formRules";
import { useRecordWriter } from "../../sync";
import { deleteCandidate } from "../api/candidateApi";
import { getCandidateFields } from "../lib/candidateForm";
import { candidateResource } from "../lib/candidateResource";

/** Returns a function that edits `candidate`, or creates one when `candidate` is undefined. */
export function useSaveCandidate(candidate) {
  const { createRecord, updateRecord } = useRecordWriter(candidateResource);
  return function saveCandidate(formValues, initialFormValues) {
    const fields = getCandidateFields(formValues);
    if (!candidate) return createRecord(fields);
    // Compare with the initial form values: a refetch may have changed `candidate` since.
    return updateRecord(candidate, getChangedFields(getCandidateFields(initialFormValues), fields));
  };
}

export function useDeleteCandidate() {
  return useOnlineMutation({
    mutationFn: deleteCandidate,
    topics: ["candidates"],
    offlineMessage: "Deleting a candidate needs a connection",
  });
}
