import { useForm } from "react-hook-form";

import { SubmitButton, useFormSubmit } from "../../components";
import {
  AuthLayout,
  CompanyEmailField,
  NewPasswordField,
  OneTimeCodeField,
  useAcceptInvite,
} from "../../features/auth";
import { useSessionState } from "../../features/session";

export function AcceptInviteScreen({ route }) {
  const { company } = useSessionState();
  const form = useForm({
    defaultValues: { email: route.params.email, inviteCode: "", password: "" },
  });
  const submitForm = useFormSubmit(form, useAcceptInvite());

  return (
    <AuthLayout
      form={form}
      icon="mail-open"
      title={`Join ${company.name}`}
      subtitle="Enter your invite code and choose a password."
    >
      <CompanyEmailField />
      <OneTimeCodeField
        name="inviteCode"
        label="Invite code"
        hint="It's in your invite email. Your admin can send a new one."
      />
      <NewPasswordField enterKeyHint="go" onSubmitEditing={submitForm} />
      <SubmitButton label="Join" onPress={submitForm} />
    </AuthLayout>
  );
}
