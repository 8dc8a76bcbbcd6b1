import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { BookScreen } from "./screens/BookScreen";
import { ChapterEditorScreen } from "./screens/ChapterEditorScreen";
import { ChapterScreen } from "./screens/ChapterScreen";
import { DownloadEditorScreen } from "./screens/DownloadEditorScreen";
import { DownloadListScreen } from "./screens/DownloadListScreen";
import { DownloadScreen } from "./screens/DownloadScreen";
import { GameServerEditorScreen } from "./screens/GameServerEditorScreen";
import { GameServerListScreen } from "./screens/GameServerListScreen";
import { GameServerScreen } from "./screens/GameServerScreen";

const tab = "HomeTab";
const options = SLIDE_UP_OPTIONS;

export const catalogRoutes = [
  { name: "DownloadList", component: DownloadListScreen, path: "downloads", tab },
  { name: "Download", component: DownloadScreen, path: "downloads/:downloadId", tab },
  { name: "DownloadEditor", component: DownloadEditorScreen, path: "downloads/edit", options },
  { name: "GameServerList", component: GameServerListScreen, path: "servers", tab },
  { name: "GameServer", component: GameServerScreen, path: "servers/:gameServerId", tab },
  { name: "GameServerEditor", component: GameServerEditorScreen, path: "servers/edit", options },
  { name: "Book", component: BookScreen, path: "book", tab },
  { name: "Chapter", component: ChapterScreen, path: "book/:chapterId" },
  { name: "ChapterEditor", component: ChapterEditorScreen, path: "book/edit", options },
];
