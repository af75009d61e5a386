import { useForm } from "react-hook-form";

import { FormScreen, Notice, SectionHeader, TextField } from "../../components";
import {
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

function ConfirmationFields({ email, onEdit, onResend }) {
  return (
    <>
      <Notice
        icon="mail-unread"
        title="Check your email"
        message={`We sent a code to ${email.trim()}. It works for 30 minutes.`}
        action={{ label: "Edit", onPress: onEdit }}
      />
      <OneTimeCodeField name="confirmationCode" label="Confirmation code" autoFocus />
      <ResendCodeButton onResend={onResend} />
    </>
  );
}

export function SignUpScreen() {
  const { isCodeSent, sendCode, confirmSignUp, discardCode } = useSignUp();
  const form = useForm({
    defaultValues: {
      name: "",
      timeZone: getDeviceTimeZone(),
      fullName: "",
      email: "",
      password: "",
      confirmationCode: "",
    },
  });

  return (
    <FormScreen
      title="Set up a company"
      subtitle={isCodeSent ? "Step 2 of 2" : "Step 1 of 2"}
      form={form}
      submitLabel={isCodeSent ? "Create company" : "Send code"}
      onSubmit={isCodeSent ? confirmSignUp : sendCode}
    >
      {isCodeSent ? (
        <ConfirmationFields
          email={form.getValues("email")}
          onEdit={discardCode}
          onResend={() => sendCode(form.getValues())}
        />
      ) : (
        <DetailFields />
      )}
    </FormScreen>
  );
}
