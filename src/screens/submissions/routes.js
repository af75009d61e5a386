import { RECRUITER_AND_ADMIN_ROLES } from "../../helpers/roles";
import { PlacementFormScreen } from "./PlacementFormScreen";
import { PlacementsScreen } from "./PlacementsScreen";
import { SubmissionDetailScreen } from "./SubmissionDetailScreen";
import { SubmissionFormScreen } from "./SubmissionFormScreen";
import { SubmissionsScreen } from "./SubmissionsScreen";

const roles = RECRUITER_AND_ADMIN_ROLES;

export const submissionsRoutes = [
  { name: "Submissions", component: SubmissionsScreen, roles },
  { name: "SubmissionDetail", component: SubmissionDetailScreen },
  { name: "SubmissionForm", component: SubmissionFormScreen, roles },
  { name: "Placements", component: PlacementsScreen, roles },
  { name: "PlacementForm", component: PlacementFormScreen, roles },
];
