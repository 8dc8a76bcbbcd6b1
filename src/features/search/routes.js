import { GlobalSearchScreen } from "./screens/GlobalSearchScreen";

export const searchRoutes = [
  { name: "GlobalSearch", component: GlobalSearchScreen, path: "search", tab: "SearchTab" },
];
