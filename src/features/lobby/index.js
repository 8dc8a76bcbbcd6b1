export { LobbyResultRow } from "./components/LobbyResultRow";
export { useUserLobbyResults } from "./hooks/useLobbyQueries";
export { lobbyRoutes } from "./routes";
