import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { PointGrantScreen } from "./screens/PointGrantScreen";
import { PointHistoryScreen } from "./screens/PointHistoryScreen";
import { ShopItemEditorScreen } from "./screens/ShopItemEditorScreen";
import { ShopScreen } from "./screens/ShopScreen";

export const shopRoutes = [
  { name: "Shop", component: ShopScreen, path: "shop", tab: "ProfileTab" },
  { name: "PointHistory", component: PointHistoryScreen, path: "points", tab: "ProfileTab" },
  {
    name: "ShopItemEditor",
    component: ShopItemEditorScreen,
    path: "shop/edit-item",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "PointGrant",
    component: PointGrantScreen,
    path: "users/:userId/grant-points",
    options: SLIDE_UP_OPTIONS,
  },
];
