import { FormProvider, useForm } from "react-hook-form";

import { Screen, SubmitButton, useDiscardGuard, useFormSubmit, useToast } from "../../components";
import {
  CandidateChecklist,
  SelectedCandidateChips,
  useAssignCandidates,
  useCandidateSelection,
} from "../../features/assignments";
import { ColleagueField } from "../../features/colleagues";
import { formatCount } from "../../helpers/format";
import { RECRUITER_ROLES } from "../../helpers/roles";

export function AssignmentFormScreen({ navigation, route }) {
  const toast = useToast();
  const assignment = useAssignCandidates();
  const initialIds = route.params?.candidateIds ?? [];
  const form = useForm({
    defaultValues: { userId: null, candidates: initialIds.map((id) => ({ id })) },
  });
  const selection = useCandidateSelection(form.control);
  const runUnguarded = useDiscardGuard(form.formState.isDirty);
  const selectedCount = selection.candidates.length;

  async function assignCandidates({ userId, candidates }) {
    const candidateIds = candidates.map(({ id }) => id);
    const { assignedCount } = await assignment.mutateAsync(
      { userId, candidateIds },
      { onError: (error) => selection.removeIds(error.context?.missingIds ?? []) },
    );
    toast.showSuccess(
      assignedCount > 0
        ? `${formatCount(assignedCount, "candidate")} assigned`
        : "Already assigned to this recruiter",
    );
    navigation.goBack();
  }

  const submitForm = useFormSubmit(form, (values) => runUnguarded(() => assignCandidates(values)));

  return (
    <FormProvider {...form}>
      <Screen
        title="Assign candidates"
        onClose={navigation.goBack}
        footer={
          <>
            <SelectedCandidateChips selection={selection} />
            <ColleagueField
              name="userId"
              label="Assign to"
              placeholder="Choose a recruiter"
              roles={RECRUITER_ROLES}
              rules={{ required: "Choose who takes them" }}
            />
            <SubmitButton
              label={
                selectedCount > 0 ? `Assign ${formatCount(selectedCount, "candidate")}` : "Assign"
              }
              onPress={submitForm}
            />
          </>
        }
      >
        <CandidateChecklist selection={selection} />
      </Screen>
    </FormProvider>
  );
}
