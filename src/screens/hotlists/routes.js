export const hotlistsRoutes = [];
