export { clanRoutes } from "./routes";
