import { RECRUITER_AND_ADMIN_ROLES } from "../../helpers/roles";
import { AssignmentFormScreen } from "./AssignmentFormScreen";
import { AssignmentsScreen } from "./AssignmentsScreen";

export const assignmentsRoutes = [
  { name: "Assignments", component: AssignmentsScreen, roles: RECRUITER_AND_ADMIN_ROLES },
  { name: "AssignmentForm", component: AssignmentFormScreen, roles: ["admin"] },
];
