import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { EsportAdminScreen } from "./screens/EsportAdminScreen";
import { EsportHubScreen } from "./screens/EsportHubScreen";
import { GameMapEditorScreen } from "./screens/GameMapEditorScreen";
import { GameMapListScreen } from "./screens/GameMapListScreen";
import { GameMapScreen } from "./screens/GameMapScreen";
import { LiveScoreScreen } from "./screens/LiveScoreScreen";
import { MatchEditorScreen } from "./screens/MatchEditorScreen";
import { MatchScreen } from "./screens/MatchScreen";
import { PlayerEditorScreen } from "./screens/PlayerEditorScreen";
import { PlayerScreen } from "./screens/PlayerScreen";
import { PredictionsScreen } from "./screens/PredictionsScreen";
import { RankingEditorScreen } from "./screens/RankingEditorScreen";
import { ResultEditorScreen } from "./screens/ResultEditorScreen";
import { TeamEditorScreen } from "./screens/TeamEditorScreen";
import { TeamScreen } from "./screens/TeamScreen";
import { TransferEditorScreen } from "./screens/TransferEditorScreen";

export const esportRoutes = [
  { name: "EsportHub", component: EsportHubScreen, path: "esport", tab: "HomeTab" },
  { name: "Predictions", component: PredictionsScreen, path: "predictions", tab: "HomeTab" },
  { name: "Team", component: TeamScreen, path: "teams/:teamId", tab: "HomeTab" },
  { name: "Player", component: PlayerScreen, path: "players/:playerId", tab: "HomeTab" },
  { name: "GameMapList", component: GameMapListScreen, path: "maps", tab: "HomeTab" },
  { name: "GameMap", component: GameMapScreen, path: "maps/:mapId", tab: "HomeTab" },
  { name: "Match", component: MatchScreen, path: "matches/:matchId" },
  { name: "EsportAdmin", component: EsportAdminScreen, path: "esport/edit" },
  { name: "LiveScore", component: LiveScoreScreen, path: "matches/:matchId/live-score" },
  // Without its record's ID as a parameter, an editor creates a record.
  {
    name: "MatchEditor",
    component: MatchEditorScreen,
    path: "esport/edit/match",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "ResultEditor",
    component: ResultEditorScreen,
    path: "matches/:matchId/result",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "TeamEditor",
    component: TeamEditorScreen,
    path: "esport/edit/team",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "PlayerEditor",
    component: PlayerEditorScreen,
    path: "esport/edit/player",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "TransferEditor",
    component: TransferEditorScreen,
    path: "esport/edit/transfer",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "GameMapEditor",
    component: GameMapEditorScreen,
    path: "esport/edit/map",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "RankingEditor",
    component: RankingEditorScreen,
    path: "esport/edit/ranking",
    options: SLIDE_UP_OPTIONS,
  },
];
