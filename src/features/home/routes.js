import { HomeFeedScreen } from "./screens/HomeFeedScreen";
import { MenuScreen } from "./screens/MenuScreen";

export const homeRoutes = [
  { name: "HomeFeed", component: HomeFeedScreen, path: "home", tab: "HomeTab" },
  { name: "Menu", component: MenuScreen, path: "menu", options: { animation: "fade" } },
];
