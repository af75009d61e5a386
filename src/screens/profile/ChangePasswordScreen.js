import { useForm } from "react-hook-form";

import { FormScreen, Notice, PasswordField, useToast } from "../../components";
import { NewPasswordField, useChangePassword } from "../../features/auth";

export function ChangePasswordScreen({ navigation }) {
  const toast = useToast();
  const passwordChange = useChangePassword();
  const form = useForm({ defaultValues: { currentPassword: "", password: "" } });

  async function handleSubmit(fields) {
    await passwordChange.mutateAsync(fields);
    toast.showSuccess("Password changed");
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Change password"
      form={form}
      submitLabel="Save password"
      onSubmit={handleSubmit}
    >
      <PasswordField
        name="currentPassword"
        label="Current password"
        rules={{ required: "Enter your current password" }}
      />
      <NewPasswordField />
      <Notice message="You stay signed in on this phone. Your other devices are signed out." />
    </FormScreen>
  );
}
