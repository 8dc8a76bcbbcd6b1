export { marketplaceRoutes } from "./routes";
