import { useForm } from "react-hook-form";

import { SubmitButton, useFormSubmit } from "../../components";
import {
  AuthLayout,
  NewPasswordField,
  OneTimeCodeField,
  ResendCodeButton,
  useRequestResetCode,
  useResetPassword,
} from "../../features/auth";

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const form = useForm({ defaultValues: { resetCode: "", password: "" } });
  const requestResetCode = useRequestResetCode();
  const resetPassword = useResetPassword();
  const submitForm = useFormSubmit(form, (fields) => resetPassword({ email, ...fields }));

  return (
    <AuthLayout
      form={form}
      icon="mail-unread"
      title="Check your email"
      subtitle={`If ${email} has an account, a code is on its way. It works for 30 minutes.`}
    >
      <OneTimeCodeField name="resetCode" label="Reset code" />
      <NewPasswordField enterKeyHint="go" onSubmitEditing={submitForm} />
      <SubmitButton label="Set password" onPress={submitForm} />
      <ResendCodeButton onResend={() => requestResetCode(email)} />
    </AuthLayout>
  );
}
