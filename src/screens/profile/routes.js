import { ProfileScreen } from "./ProfileScreen";

export const profileRoutes = [{ name: "Profile", component: ProfileScreen }];
