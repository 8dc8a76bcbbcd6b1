export const shopRoutes = [];
