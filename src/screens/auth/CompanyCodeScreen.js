import { useForm } from "react-hook-form";

import { AppText, SubmitButton, TextButton, useFormSubmit } from "../../components";
import { AuthLayout, CodeField, useCompanyLookup, useIsSignUpAvailable } from "../../features/auth";
import { useSessionState } from "../../features/session";

const CODE_RULES = {
  validate: (code) => /^\S{6,10}$/.test(code.trim()) || "A company code has 6 to 10 characters",
};

export function CompanyCodeScreen({ navigation }) {
  const { company } = useSessionState();
  const form = useForm({ defaultValues: { code: company?.code ?? "" } });
  const lookUpCompany = useCompanyLookup();
  const isSignUpAvailable = useIsSignUpAvailable();
  const submitForm = useFormSubmit(form, async ({ code }) => {
    try {
      await lookUpCompany(code);
      navigation.navigate("SignIn");
    } catch (error) {
      if (error.code !== "company_not_found") throw error;
      form.setError("code", { message: error.message });
    }
  });

  return (
    <AuthLayout form={form} title="Benchline" subtitle="Your team's day, live.">
      <CodeField
        name="code"
        label="Company code"
        rules={CODE_RULES}
        selectTextOnFocus={Boolean(company)}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton label="Continue" onPress={submitForm} />
      <AppText variant="secondary" align="center">
        Your admin gives you this code with your login.
      </AppText>
      {isSignUpAvailable && (
        <TextButton label="Set up a company" onPress={() => navigation.navigate("SignUp")} />
      )}
    </AuthLayout>
  );
}
