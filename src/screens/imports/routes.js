import { RECRUITER_AND_ADMIN_ROLES } from "../../helpers/roles";
import { ImportExportScreen } from "./ImportExportScreen";
import { ImportScreen } from "./ImportScreen";

export const importsRoutes = [
  { name: "ImportExport", component: ImportExportScreen, roles: RECRUITER_AND_ADMIN_ROLES },
  { name: "Import", component: ImportScreen, roles: RECRUITER_AND_ADMIN_ROLES },
];
