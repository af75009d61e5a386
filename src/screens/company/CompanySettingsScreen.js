import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { FormScreen, RecordFormLoader, useToast } from "../../components";
import {
  CodeCard,
  CompanySettingsFields,
  describeCompanyCode,
  getCompanyChanges,
  getCompanyFormValues,
  useCompany,
  useUpdateCompany,
} from "../../features/company";

const TITLE = "Company settings";

function CompanySettingsForm({ company }) {
  const navigation = useNavigation();
  const toast = useToast();
  const companyUpdate = useUpdateCompany();
  const form = useForm({
    values: getCompanyFormValues(company),
    resetOptions: { keepDirtyValues: true },
  });

  async function handleSubmit(formValues) {
    await companyUpdate.mutateAsync(getCompanyChanges(company, formValues));
    toast.showSuccess("Settings saved");
    navigation.goBack();
  }

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save settings" onSubmit={handleSubmit}>
      <CodeCard {...describeCompanyCode(company)} />
      <CompanySettingsFields />
    </FormScreen>
  );
}

export function CompanySettingsScreen() {
  return (
    <RecordFormLoader title={TITLE} query={useCompany()}>
      {(company) => <CompanySettingsForm company={company} />}
    </RecordFormLoader>
  );
}
