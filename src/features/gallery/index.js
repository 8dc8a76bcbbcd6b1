export { galleryRoutes } from "./routes";
