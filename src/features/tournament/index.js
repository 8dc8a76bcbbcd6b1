export { TournamentTile } from "./components/TournamentTile";
export { tournamentRoutes } from "./routes";
