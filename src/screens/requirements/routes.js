import { RECRUITER_AND_ADMIN_ROLES } from "../../helpers/roles";
import { RequirementDetailScreen } from "./RequirementDetailScreen";
import { RequirementFormScreen } from "./RequirementFormScreen";
import { RequirementsScreen } from "./RequirementsScreen";

const roles = RECRUITER_AND_ADMIN_ROLES;

export const requirementsRoutes = [
  { name: "Requirements", component: RequirementsScreen, roles },
  { name: "RequirementDetail", component: RequirementDetailScreen, roles },
  { name: "RequirementForm", component: RequirementFormScreen, roles },
];
