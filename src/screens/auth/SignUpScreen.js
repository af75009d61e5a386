import { usePreventRemove } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import {
  FormScreen,
  SectionHeader,
  SubmitButton,
  TextField,
  useFormSubmit,
} from "../../components";
import {
  AuthLayout,
  CompanyEmailField,
  NewPasswordField,
  OneTimeCodeField,
  ResendCodeButton,
  useSignUp,
} from "../../features/auth";
import { CompanyProfileFields } from "../../features/company";
import { createRequiredTextRules } from "../../helpers/formRules";
import { getDeviceTimeZone } from "../../helpers/time";

function DetailFields() {
  return (
    <>
      <CompanyProfileFields />
      <SectionHeader title="Your admin account" />
      <TextField
        name="fullName"
        label="Your name"
        rules={createRequiredTextRules("Enter your name")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <CompanyEmailField hint="Your team signs in with emails on the same domain." />
      <NewPasswordField label="Password" />
    </>
  );
}

function ConfirmationStep({ details, signUp }) {
  const form = useForm({ defaultValues: { confirmationCode: "" } });
  const submitForm = useFormSubmit(form, (fields) =>
    signUp.confirmSignUp({ ...details, ...fields }),
  );
  // Going back returns to the details instead of closing the screen.
  usePreventRemove(true, signUp.discardCode);

  return (
    <AuthLayout
      form={form}
      icon="mail-unread"
      title="Check your email"
      subtitle={`We sent a code to ${details.email.trim()}. It works for 30 minutes.`}
    >
      <OneTimeCodeField
        name="confirmationCode"
        label="Confirmation code"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton label="Create company" onPress={submitForm} />
      <ResendCodeButton onResend={() => signUp.sendCode(details)} />
    </AuthLayout>
  );
}

export function SignUpScreen() {
  const signUp = useSignUp();
  const form = useForm({
    defaultValues: {
      name: "",
      timeZone: getDeviceTimeZone(),
      fullName: "",
      email: "",
      password: "",
    },
  });
  if (signUp.isCodeSent) return <ConfirmationStep details={form.getValues()} signUp={signUp} />;

  return (
    <FormScreen
      title="Set up a company"
      form={form}
      submitLabel="Send code"
      onSubmit={signUp.sendCode}
    >
      <DetailFields />
    </FormScreen>
  );
}
