import { SyncMenuBadge } from "../../features/sync";
import { SyncScreen } from "./SyncScreen";

export const syncRoutes = [{ name: "Sync", component: SyncScreen, MenuBadge: SyncMenuBadge }];
