import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { PrivacyScreen } from "./PrivacyScreen";
import { ProfileScreen } from "./ProfileScreen";

export const profileRoutes = [
  { name: "Profile", component: ProfileScreen },
  { name: "ChangePassword", component: ChangePasswordScreen },
  { name: "Privacy", component: PrivacyScreen },
];
