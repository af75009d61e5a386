import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { FormScreen, RecordFormLoader, useConfirmation, useToast } from "../../components";
import {
  getOfficeFormValues,
  OfficeFormFields,
  useDeleteOffice,
  useOffice,
  useSaveOffice,
} from "../../features/offices";
import { useCurrentUser } from "../../features/session";
import { formatCount } from "../../helpers/format";

function OfficeForm({ title, office }) {
  const navigation = useNavigation();
  const { company } = useCurrentUser();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const saveOffice = useSaveOffice(office?.id);
  const deletion = useDeleteOffice();
  const form = useForm({
    defaultValues: getOfficeFormValues(office ?? { timeZone: company.timeZone }),
  });

  async function handleSubmit(formValues) {
    await saveOffice(formValues, form.formState.defaultValues);
    toast.showSuccess("Office saved");
    navigation.goBack();
  }

  async function explainOfficeInUse() {
    const shouldOpenUsers = await requestConfirmation({
      icon: "people",
      title: `${office.name} still has ${formatCount(office.userCount, "person", "people")}`,
      message: "Move them to another office first, so that they can keep checking in.",
      confirmLabel: "Open Users",
    });
    if (shouldOpenUsers) navigation.navigate("Users");
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: `Delete ${office.name}?`,
      message: "Its holidays go with it. Past check-ins are kept.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deletion.mutateAsync(office.id);
      toast.showSuccess("Office deleted");
      navigation.goBack();
    } catch (error) {
      form.setError("root", { message: error.message });
    }
  }

  const handleDelete = office?.userCount > 0 ? explainOfficeInUse : confirmDeletion;
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Save office"
      onSubmit={handleSubmit}
      destructiveAction={office && { label: "Delete office", onPress: handleDelete }}
    >
      <OfficeFormFields />
    </FormScreen>
  );
}

export function OfficeFormScreen({ route }) {
  const officeId = route.params?.officeId;
  const query = useOffice(officeId);
  if (!officeId) return <OfficeForm title="New office" />;
  return (
    <RecordFormLoader title="Edit office" query={query}>
      {(office) => <OfficeForm title="Edit office" office={office} />}
    </RecordFormLoader>
  );
}
