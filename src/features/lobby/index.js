export { LobbyResultRow } from "./components/LobbyResultRow";
export { lobbyRoutes } from "./routes";
