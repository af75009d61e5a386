import { CompanySettingsScreen } from "./CompanySettingsScreen";

export const companyRoutes = [
  { name: "CompanySettings", component: CompanySettingsScreen, roles: ["admin"] },
];
