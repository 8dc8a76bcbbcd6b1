export { commentRoutes } from "./routes";
