import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { GuestbookEditorScreen } from "./screens/GuestbookEditorScreen";
import { MedalAwardScreen } from "./screens/MedalAwardScreen";
import { MedalEditorScreen } from "./screens/MedalEditorScreen";
import { MedalListScreen } from "./screens/MedalListScreen";
import { OwnProfileScreen } from "./screens/OwnProfileScreen";
import { ProfileEditorScreen } from "./screens/ProfileEditorScreen";
import { SharedHistoryScreen } from "./screens/SharedHistoryScreen";
import { UserByNameScreen } from "./screens/UserByNameScreen";
import { UserDetailScreen } from "./screens/UserDetailScreen";
import { UserMedalsScreen } from "./screens/UserMedalsScreen";
import { UserStoryScreen } from "./screens/UserStoryScreen";

export const profileRoutes = [
  { name: "OwnProfile", component: OwnProfileScreen, path: "profile", tab: "ProfileTab" },
  { name: "UserDetail", component: UserDetailScreen, path: "users/:userId", tab: "ProfileTab" },
  { name: "UserByName", component: UserByNameScreen, path: "user", tab: "ProfileTab" },
  { name: "UserStory", component: UserStoryScreen, path: "users/:userId/story", tab: "ProfileTab" },
  {
    name: "SharedHistory",
    component: SharedHistoryScreen,
    path: "users/:userId/history",
    tab: "ProfileTab",
  },
  {
    name: "UserMedals",
    component: UserMedalsScreen,
    path: "users/:userId/medals",
    tab: "ProfileTab",
  },
  { name: "MedalList", component: MedalListScreen, path: "medals", tab: "ProfileTab" },
  {
    name: "ProfileEditor",
    component: ProfileEditorScreen,
    path: "profile/edit",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "GuestbookEditor",
    component: GuestbookEditorScreen,
    path: "users/:userId/sign",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "MedalAward",
    component: MedalAwardScreen,
    path: "users/:userId/award-medal",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "MedalEditor",
    component: MedalEditorScreen,
    path: "medals/edit",
    options: SLIDE_UP_OPTIONS,
  },
];
