import { useForm } from "react-hook-form";

import { SubmitButton, TextButton, useFormSubmit } from "../../components";
import { AuthLayout, CompanyEmailField, useRequestResetCode } from "../../features/auth";

export function ForgotPasswordScreen({ navigation, route }) {
  const form = useForm({ defaultValues: { email: route.params.email } });
  const requestResetCode = useRequestResetCode();
  const openResetForm = ({ email }) =>
    navigation.navigate("ResetPassword", { email: email.trim() });
  const submitForm = useFormSubmit(form, async ({ email }) => {
    await requestResetCode(email);
    openResetForm({ email });
  });

  return (
    <AuthLayout
      form={form}
      icon="key"
      title="Forgot your password?"
      subtitle="We'll email you a code to set a new one."
    >
      <CompanyEmailField enterKeyHint="send" onSubmitEditing={submitForm} />
      <SubmitButton label="Send code" onPress={submitForm} />
      <TextButton label="I already have a code" onPress={form.handleSubmit(openResetForm)} />
    </AuthLayout>
  );
}
