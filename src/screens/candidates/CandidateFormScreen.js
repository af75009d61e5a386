import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { FormScreen, RecordFormLoader, useConfirmation, useToast } from "../../components";
import {
  CandidateFormFields,
  getCandidateFormValues,
  useCandidate,
  useDeleteCandidate,
  useSaveCandidate,
} from "../../features/candidates";
import { useCurrentUser } from "../../features/session";

function CandidateForm({ title, candidate }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const saveCandidate = useSaveCandidate(candidate);
  const deletion = useDeleteCandidate();
  const form = useForm({
    defaultValues: getCandidateFormValues(candidate ?? { ownerId: user.id }),
  });

  async function handleSubmit(formValues) {
    await saveCandidate(formValues, form.formState.defaultValues);
    toast.showSuccess("Candidate saved");
    navigation.goBack();
  }

  async function handleDelete() {
    if (candidate.syncState) {
      form.setError("root", { message: "Sync or discard your changes before deleting" });
      return;
    }
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: `Delete ${candidate.fullName}?`,
      message: "Their submissions, interviews and points stay in your history.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deletion.mutateAsync(candidate.id);
      toast.showSuccess("Candidate deleted");
      navigation.popToTop();
    } catch (error) {
      form.setError("root", { message: error.message });
    }
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Save candidate"
      onSubmit={handleSubmit}
      destructiveAction={candidate && { label: "Delete candidate", onPress: handleDelete }}
    >
      <CandidateFormFields />
    </FormScreen>
  );
}

export function CandidateFormScreen({ route }) {
  const candidateId = route.params?.candidateId;
  const query = useCandidate(candidateId);
  if (!candidateId) return <CandidateForm title="New candidate" />;
  return (
    <RecordFormLoader title="Edit candidate" query={query}>
      {(candidate) => <CandidateForm title="Edit candidate" candidate={candidate} />}
    </RecordFormLoader>
  );
}
