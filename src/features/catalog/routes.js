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

export const catalogRoutes = [
  { name: "DownloadList", component: DownloadListScreen, path: "downloads", tab: "HomeTab" },
  { name: "Download", component: DownloadScreen, path: "downloads/:downloadId", tab: "HomeTab" },
  {
    name: "DownloadEditor",
    component: DownloadEditorScreen,
    path: "downloads/edit",
    options: SLIDE_UP_OPTIONS,
  },
  { name: "GameServerList", component: GameServerListScreen, path: "servers", tab: "HomeTab" },
  {
    name: "GameServer",
    component: GameServerScreen,
    path: "servers/:gameServerId",
    tab: "HomeTab",
  },
  {
    name: "GameServerEditor",
    component: GameServerEditorScreen,
    path: "servers/edit",
    options: SLIDE_UP_OPTIONS,
  },
  { name: "Book", component: BookScreen, path: "book", tab: "HomeTab" },
  { name: "Chapter", component: ChapterScreen, path: "book/:chapterId" },
  {
    name: "ChapterEditor",
    component: ChapterEditorScreen,
    path: "book/edit",
    options: SLIDE_UP_OPTIONS,
  },
];
