import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { FormScreen, RecordFormLoader, useToast } from "../../components";
import { useCandidate } from "../../features/candidates";
import { useRequirement } from "../../features/requirements";
import { useCurrentUser } from "../../features/session";
import {
  getEditFormValues,
  getNewFormValues,
  SubmissionFormFields,
  useSaveSubmission,
  useSubmission,
} from "../../features/submissions";

function SubmissionForm({ title, submission, candidate, requirement }) {
  const navigation = useNavigation();
  const { timeZone } = useCurrentUser().company;
  const toast = useToast();
  const saveSubmission = useSaveSubmission(submission);
  const form = useForm({
    defaultValues: submission
      ? getEditFormValues(submission, timeZone)
      : getNewFormValues({ candidate, requirement }, timeZone),
  });

  async function handleSubmit(formValues) {
    await saveSubmission(formValues, form.formState.defaultValues);
    toast.showSuccess("Submission saved");
    navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form} submitLabel="Save submission" onSubmit={handleSubmit}>
      <SubmissionFormFields submission={submission} />
    </FormScreen>
  );
}

export function SubmissionFormScreen({ route }) {
  const { submissionId, candidateId, requirementId } = route.params ?? {};
  const submissionQuery = useSubmission(submissionId);
  const candidateQuery = useCandidate(candidateId);
  const requirementQuery = useRequirement(requirementId);
  const title = submissionId ? "Edit submission" : "Log submission";

  const pendingQuery = [submissionQuery, candidateQuery, requirementQuery].find(
    (query) => query.isEnabled && query.data === undefined,
  );
  if (pendingQuery) return <RecordFormLoader title={title} query={pendingQuery} />;
  return (
    <SubmissionForm
      title={title}
      submission={submissionQuery.data}
      candidate={candidateQuery.data}
      requirement={requirementQuery.data}
    />
  );
}
