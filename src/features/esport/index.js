export { esportRoutes } from "./routes";
