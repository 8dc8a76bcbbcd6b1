export { tournamentRoutes } from "./routes";
