export { NewsRow } from "./components/NewsRow";
export { articleRoutes } from "./routes";
