export const lobbyRoutes = [];
