import { useForm } from "react-hook-form";

import { FormScreen, useToast } from "../../components";
import { LeaveFormFields, useRequestLeave } from "../../features/leave";
import { getDateString } from "../../helpers/time";

export function LeaveFormScreen({ navigation, route }) {
  const toast = useToast();
  const requestLeave = useRequestLeave();
  const date = route.params?.date ?? getDateString();
  const form = useForm({
    defaultValues: { type: "casual", startDate: date, endDate: date, halfDay: false, reason: "" },
  });

  async function handleSubmit(formValues) {
    await requestLeave(formValues);
    toast.showSuccess("Leave requested");
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Request leave"
      form={form}
      submitLabel="Send request"
      onSubmit={handleSubmit}
    >
      <LeaveFormFields />
    </FormScreen>
  );
}
