export { shopRoutes } from "./routes";
