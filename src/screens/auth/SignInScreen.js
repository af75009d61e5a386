import { useForm } from "react-hook-form";

import {
  Notice,
  PasswordField,
  SubmitButton,
  TextButton,
  TextField,
  useFormSubmit,
} from "../../components";
import { AuthLayout, useSignIn } from "../../features/auth";
import { useSessionState } from "../../features/session";
import { EMAIL_RULES } from "../../helpers/formRules";

export function SignInScreen({ navigation }) {
  const { company, signOutMessage } = useSessionState();
  const form = useForm({ defaultValues: { email: "", password: "" } });
  const submitForm = useFormSubmit(form, useSignIn());

  return (
    <AuthLayout form={form} title={company.name} subtitle="Sign in with your company email.">
      {signOutMessage && <Notice tone="warning" title={signOutMessage} />}
      <TextField
        name="email"
        label="Company email"
        rules={{ ...EMAIL_RULES, required: "Enter your company email" }}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
      />
      <PasswordField
        name="password"
        label="Password"
        rules={{ required: "Enter your password" }}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton label="Sign in" onPress={submitForm} />
      <TextButton label="Change company" onPress={() => navigation.popTo("CompanyCode")} />
    </AuthLayout>
  );
}
