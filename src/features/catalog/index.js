export { catalogRoutes } from "./routes";
