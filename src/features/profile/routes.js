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

const tab = "ProfileTab";
const options = SLIDE_UP_OPTIONS;

export const profileRoutes = [
  { name: "OwnProfile", component: OwnProfileScreen, path: "profile", tab },
  { name: "UserDetail", component: UserDetailScreen, path: "users/:userId", tab },
  { name: "UserByName", component: UserByNameScreen, path: "user", tab },
  { name: "UserStory", component: UserStoryScreen, path: "users/:userId/story", tab },
  { name: "SharedHistory", component: SharedHistoryScreen, path: "users/:userId/history", tab },
  { name: "UserMedals", component: UserMedalsScreen, path: "users/:userId/medals", tab },
  { name: "MedalList", component: MedalListScreen, path: "medals", tab },
  { name: "ProfileEditor", component: ProfileEditorScreen, path: "profile/edit", options },
  {
    name: "GuestbookEditor",
    component: GuestbookEditorScreen,
    path: "users/:userId/sign",
    options,
  },
  { name: "MedalAward", component: MedalAwardScreen, path: "users/:userId/award-medal", options },
  { name: "MedalEditor", component: MedalEditorScreen, path: "medals/edit", options },
];
