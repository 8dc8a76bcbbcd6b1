import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { LateLeaveListScreen } from "./screens/LateLeaveListScreen";
import { LobbyEditorScreen } from "./screens/LobbyEditorScreen";
import { LobbyHubScreen } from "./screens/LobbyHubScreen";
import { LobbyPostEditorScreen } from "./screens/LobbyPostEditorScreen";
import { LobbyPostScreen } from "./screens/LobbyPostScreen";
import { LobbyResultScreen } from "./screens/LobbyResultScreen";
import { LobbyScreen } from "./screens/LobbyScreen";

// An editor takes its record's ID, or the `kind` of a new record.
const formRoutes = [
  { name: "LobbyEditor", component: LobbyEditorScreen, path: "lobby-editor" },
  { name: "LobbyPostEditor", component: LobbyPostEditorScreen, path: "lobby-post-editor" },
  { name: "LobbyResult", component: LobbyResultScreen, path: "lobbies/:lobbyId/result" },
];

export const lobbyRoutes = [
  { name: "LobbyHub", component: LobbyHubScreen, path: "lobbies", tab: "HomeTab" },
  { name: "Lobby", component: LobbyScreen, path: "lobbies/:lobbyId" },
  { name: "LobbyPost", component: LobbyPostScreen, path: "lobby-posts/:postId" },
  { name: "LobbyLateLeaveList", component: LateLeaveListScreen, path: "lobby-late-leaves" },
  ...formRoutes.map((route) => ({ ...route, options: SLIDE_UP_OPTIONS })),
];
