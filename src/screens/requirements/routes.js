export const requirementsRoutes = [];
