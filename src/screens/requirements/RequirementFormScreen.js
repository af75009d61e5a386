import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { FormScreen, RecordFormLoader, useToast } from "../../components";
import {
  getRequirementFormValues,
  RequirementFormFields,
  useRequirement,
  useSaveRequirement,
} from "../../features/requirements";
import { useCurrentUser } from "../../features/session";

function RequirementForm({ title, requirement }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const toast = useToast();
  const saveRequirement = useSaveRequirement(requirement);
  const assigneeIds = user.role === "admin" ? [] : [user.id];
  const form = useForm({ defaultValues: getRequirementFormValues(requirement ?? { assigneeIds }) });

  async function handleSubmit(formValues) {
    await saveRequirement(formValues, form.formState.defaultValues);
    toast.showSuccess("Requirement saved");
    navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form} submitLabel="Save requirement" onSubmit={handleSubmit}>
      <RequirementFormFields />
    </FormScreen>
  );
}

export function RequirementFormScreen({ route }) {
  const requirementId = route.params?.requirementId;
  const query = useRequirement(requirementId);
  if (!requirementId) return <RequirementForm title="New requirement" />;
  return (
    <RecordFormLoader title="Edit requirement" query={query}>
      {(requirement) => <RequirementForm title="Edit requirement" requirement={requirement} />}
    </RecordFormLoader>
  );
}
