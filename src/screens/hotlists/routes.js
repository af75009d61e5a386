import { RECRUITER_AND_ADMIN_ROLES } from "../../helpers/roles";
import { HotlistScreen } from "./HotlistScreen";
import { HotlistsScreen } from "./HotlistsScreen";

export const hotlistsRoutes = [
  { name: "Hotlists", component: HotlistsScreen, roles: RECRUITER_AND_ADMIN_ROLES },
  { name: "Hotlist", component: HotlistScreen, roles: RECRUITER_AND_ADMIN_ROLES },
];
