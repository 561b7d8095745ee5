export const glanceRoutes = {};
