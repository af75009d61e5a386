export const officesRoutes = [];
