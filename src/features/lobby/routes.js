import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { LobbyEditorScreen } from "./screens/LobbyEditorScreen";
import { LobbyHubScreen } from "./screens/LobbyHubScreen";
import { LobbyLateLeaveListScreen } from "./screens/LobbyLateLeaveListScreen";
import { LobbyPostEditorScreen } from "./screens/LobbyPostEditorScreen";
import { LobbyPostScreen } from "./screens/LobbyPostScreen";
import { LobbyResultScreen } from "./screens/LobbyResultScreen";
import { LobbyScreen } from "./screens/LobbyScreen";

export const lobbyRoutes = [
  { name: "LobbyHub", component: LobbyHubScreen, path: "lobbies", tab: "HomeTab" },
  { name: "Lobby", component: LobbyScreen, path: "lobbies/:lobbyId" },
  { name: "LobbyPost", component: LobbyPostScreen, path: "lobby-posts/:postId" },
  { name: "LobbyLateLeaveList", component: LobbyLateLeaveListScreen, path: "lobby-late-leaves" },
  // An editor takes its record's ID, or the `kind` of a new record.
  {
    name: "LobbyEditor",
    component: LobbyEditorScreen,
    path: "lobby-editor",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "LobbyPostEditor",
    component: LobbyPostEditorScreen,
    path: "lobby-post-editor",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "LobbyResult",
    component: LobbyResultScreen,
    path: "lobbies/:lobbyId/result",
    options: SLIDE_UP_OPTIONS,
  },
];
