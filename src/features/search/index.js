export { searchRoutes } from "./routes";
export { deleteRecentSearches } from "./store/useRecentSearchStore";
