export { moderationRoutes } from "./routes";
