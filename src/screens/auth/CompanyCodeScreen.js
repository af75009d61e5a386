import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { AppText, SubmitButton, TextField, useFormSubmit } from "../../components";
import { AuthLayout, useCompanyLookup } from "../../features/auth";

const CODE_RULES = {
  validate: (code) => /^\S{6,10}$/.test(code.trim()) || "A company code has 6 to 10 characters",
};

export function CompanyCodeScreen({ navigation }) {
  const form = useForm({ defaultValues: { code: "" } });
  const lookUpCompany = useCompanyLookup();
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
      <TextField
        name="code"
        label="Company code"
        rules={CODE_RULES}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        style={styles.code}
      />
      <SubmitButton label="Continue" onPress={submitForm} />
      <AppText variant="secondary" align="center">
        Your admin gives you this code with your login.
      </AppText>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontWeight: "700", letterSpacing: 2 },
});
