import { StyleSheet } from "react-native";

import { PasswordField, TextField } from "../../../components";
import { createLengthRules, EMAIL_RULES } from "../../../helpers/formRules";

const NEW_PASSWORD_RULES = {
  required: "Choose a password",
  minLength: { value: 8, message: "Use at least 8 characters" },
  ...createLengthRules(128),
};
const ONE_TIME_CODE_RULES = {
  validate: (code) => code.replace(/[\s-]/g, "").length === 8 || "Enter the 8-character code",
};

export function CompanyEmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="Company email"
      rules={{ ...EMAIL_RULES, required: "Enter a company email" }}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  return (
    <PasswordField
      name="password"
      label="New password"
      hint="At least 8 characters. Avoid your name and common passwords."
      rules={NEW_PASSWORD_RULES}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}

export function CodeField(fieldProps) {
  return (
    <TextField
      autoCapitalize="characters"
      autoCorrect={false}
      style={styles.code}
      {...fieldProps}
    />
  );
}

export function OneTimeCodeField(fieldProps) {
  return <CodeField rules={ONE_TIME_CODE_RULES} autoComplete="one-time-code" {...fieldProps} />;
}

const styles = StyleSheet.create({
  code: { fontWeight: "700", letterSpacing: 2 },
});
