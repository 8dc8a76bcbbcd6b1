export const esportRoutes = [];
