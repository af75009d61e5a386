import { PrivacyScreen } from "../profile/PrivacyScreen";
import { AcceptInviteScreen } from "./AcceptInviteScreen";
import { CompanyCodeScreen } from "./CompanyCodeScreen";
import { ForgotPasswordScreen } from "./ForgotPasswordScreen";
import { ResetPasswordScreen } from "./ResetPasswordScreen";
import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";

export const signedOutRoutes = [
  { name: "CompanyCode", component: CompanyCodeScreen },
  { name: "SignIn", component: SignInScreen },
  { name: "AcceptInvite", component: AcceptInviteScreen },
  { name: "ForgotPassword", component: ForgotPasswordScreen },
  { name: "ResetPassword", component: ResetPasswordScreen },
  { name: "SignUp", component: SignUpScreen },
  { name: "Privacy", component: PrivacyScreen },
];
