export const leaveRoutes = [];
