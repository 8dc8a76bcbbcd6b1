export { helpRoutes } from "./routes";
