export { friendRoutes } from "./routes";
