import { CompanyCodeScreen } from "./CompanyCodeScreen";
import { SignInScreen } from "./SignInScreen";

export const signedOutRoutes = [
  { name: "CompanyCode", component: CompanyCodeScreen },
  { name: "SignIn", component: SignInScreen },
];
