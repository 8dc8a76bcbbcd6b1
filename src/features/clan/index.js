export { useCaptainedTeams } from "./hooks/useClanQueries";
export { clanRoutes } from "./routes";
