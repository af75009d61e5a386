import { useForm } from "react-hook-form";

import {
  Button,
  Notice,
  PasswordField,
  Row,
  SubmitButton,
  TextButton,
  useFormSubmit,
} from "../../components";
import { AuthLayout, CompanyEmailField, useSignIn } from "../../features/auth";
import { ResumeUnlockButton } from "../../features/biometrics";
import { useSessionState } from "../../features/session";

export function SignInScreen({ navigation }) {
  const { company, isUnlockSkipped, signInEmail, signOutMessage } = useSessionState();
  const form = useForm({ defaultValues: { email: signInEmail, password: "" } });
  const submitForm = useFormSubmit(form, useSignIn());
  const openWithEmail = (routeName) =>
    navigation.navigate(routeName, { email: form.getValues("email") });

  return (
    <AuthLayout form={form} title={company.name} subtitle="Sign in with your company email.">
      {signOutMessage && <Notice tone="warning" title={signOutMessage} />}
      <CompanyEmailField />
      <PasswordField
        name="password"
        label="Password"
        rules={{ required: "Enter your password" }}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton label="Sign in" onPress={submitForm} />
      {isUnlockSkipped ? (
        <ResumeUnlockButton />
      ) : (
        <Button
          label="Accept an invite"
          icon="mail-open-outline"
          variant="tonal"
          onPress={() => openWithEmail("AcceptInvite")}
        />
      )}
      <Row gap="none" justify="space-around" canWrap>
        <TextButton label="Forgot password?" onPress={() => openWithEmail("ForgotPassword")} />
        <TextButton label="Change company" onPress={() => navigation.popTo("CompanyCode")} />
      </Row>
    </AuthLayout>
  );
}
