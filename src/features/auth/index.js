export {
  CodeField,
  CompanyEmailField,
  NewPasswordField,
  OneTimeCodeField,
} from "./components/AuthFields";
export { AuthLayout } from "./components/AuthLayout";
export { ResendCodeButton } from "./components/ResendCodeButton";
export { useChangePassword } from "./hooks/useChangePassword";
export {
  useAcceptInvite,
  useCompanyLookup,
  useRequestResetCode,
  useResetPassword,
  useSignIn,
} from "./hooks/useSignIn";
export { useIsSignUpAvailable, useSignUp } from "./hooks/useSignUp";
