import { assignmentsRoutes } from "../screens/assignments/routes";
import { attendanceRoutes } from "../screens/attendance/routes";
import { candidatesRoutes } from "../screens/candidates/routes";
import { companyRoutes } from "../screens/company/routes";
import { feedbackRoutes } from "../screens/feedback/routes";
import { homeRoutes } from "../screens/home/routes";
import { hotlistsRoutes } from "../screens/hotlists/routes";
import { importsRoutes } from "../screens/imports/routes";
import { insightsRoutes } from "../screens/insights/routes";
import { interviewsRoutes } from "../screens/interviews/routes";
import { leaveRoutes } from "../screens/leave/routes";
import { notificationsRoutes } from "../screens/notifications/routes";
import { officesRoutes } from "../screens/offices/routes";
import { profileRoutes } from "../screens/profile/routes";
import { rankingsRoutes } from "../screens/rankings/routes";
import { requirementsRoutes } from "../screens/requirements/routes";
import { submissionsRoutes } from "../screens/submissions/routes";
import { syncRoutes } from "../screens/sync/routes";
import { usersRoutes } from "../screens/users/routes";

// A route is { name, component, roles?, MenuBadge? }. Without `roles`, every role can open it.
const ROUTES = [
  ...assignmentsRoutes,
  ...attendanceRoutes,
  ...candidatesRoutes,
  ...companyRoutes,
  ...feedbackRoutes,
  ...homeRoutes,
  ...hotlistsRoutes,
  ...importsRoutes,
  ...insightsRoutes,
  ...interviewsRoutes,
  ...leaveRoutes,
  ...notificationsRoutes,
  ...officesRoutes,
  ...profileRoutes,
  ...rankingsRoutes,
  ...requirementsRoutes,
  ...submissionsRoutes,
  ...syncRoutes,
  ...usersRoutes,
];

export function getRoutes(role) {
  return ROUTES.filter((route) => route.roles?.includes(role) ?? true);
}

export function findRoute(role, name) {
  return getRoutes(role).find((route) => route.name === name);
}
