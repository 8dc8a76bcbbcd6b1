export { lobbyRoutes } from "./routes";
