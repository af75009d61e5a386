export const submissionsRoutes = [];
