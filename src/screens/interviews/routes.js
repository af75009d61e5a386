export const interviewsRoutes = [];
