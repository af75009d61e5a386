import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { FormScreen, RecordFormLoader, useToast } from "../../components";
import { PlacementFormFields, useSavePlacement, useSubmission } from "../../features/submissions";

function PlacementForm({ submission }) {
  const navigation = useNavigation();
  const toast = useToast();
  const savePlacement = useSavePlacement(submission);
  // Read once, so that the screen does not change while it closes after the save.
  const [isNew] = useState(submission.status !== "placed");
  const { startDate = null, endDate = null } = submission;
  const form = useForm({ defaultValues: { startDate, endDate } });

  async function handleSubmit(dates) {
    await savePlacement(dates, form.formState.defaultValues);
    toast.showSuccess("Placement saved");
    navigation.goBack();
  }

  return (
    <FormScreen
      title={isNew ? "Mark as placed" : "Placement dates"}
      form={form}
      submitLabel="Save placement"
      onSubmit={handleSubmit}
    >
      <PlacementFormFields submission={submission} isNew={isNew} />
    </FormScreen>
  );
}

export function PlacementFormScreen({ route }) {
  return (
    <RecordFormLoader title="Placement" query={useSubmission(route.params.submissionId)}>
      {(submission) => <PlacementForm submission={submission} />}
    </RecordFormLoader>
  );
}
