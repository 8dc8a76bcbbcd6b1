import { OwnProfileScreen } from "./screens/OwnProfileScreen";

export const profileRoutes = [
  { name: "OwnProfile", component: OwnProfileScreen, path: "profile", tab: "ProfileTab" },
];
