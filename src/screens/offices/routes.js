import { OfficeFormScreen } from "./OfficeFormScreen";
import { OfficesScreen } from "./OfficesScreen";

export const officesRoutes = [
  { name: "Offices", component: OfficesScreen, roles: ["admin"] },
  { name: "OfficeForm", component: OfficeFormScreen, roles: ["admin"] },
];
