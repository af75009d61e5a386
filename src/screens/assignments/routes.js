export const assignmentsRoutes = [];
