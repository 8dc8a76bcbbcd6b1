export { articleRoutes } from "./routes";
