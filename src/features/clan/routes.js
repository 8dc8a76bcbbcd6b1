export const clanRoutes = [];
