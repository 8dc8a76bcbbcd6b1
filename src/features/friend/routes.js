import { BlockedUsersScreen } from "./screens/BlockedUsersScreen";
import { FriendListScreen } from "./screens/FriendListScreen";

export const friendRoutes = [
  { name: "FriendList", component: FriendListScreen, path: "friends", tab: "MessagesTab" },
  { name: "BlockedUsers", component: BlockedUsersScreen, path: "blocked-users", tab: "ProfileTab" },
];
