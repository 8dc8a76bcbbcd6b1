export { useSignOut } from "./hooks/useSignOut";
export { authRoutes } from "./routes";
