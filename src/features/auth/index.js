export { AuthLayout } from "./components/AuthLayout";
export { useCompanyLookup, useSignIn } from "./hooks/useSignIn";
