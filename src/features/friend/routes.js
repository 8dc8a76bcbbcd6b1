export const friendRoutes = [];
