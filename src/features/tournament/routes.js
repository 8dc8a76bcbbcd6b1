import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { TournamentEditorScreen } from "./screens/TournamentEditorScreen";
import { TournamentListScreen } from "./screens/TournamentListScreen";
import { TournamentRulesScreen } from "./screens/TournamentRulesScreen";
import { TournamentScreen } from "./screens/TournamentScreen";
import { TournamentSeedsScreen } from "./screens/TournamentSeedsScreen";

export const tournamentRoutes = [
  { name: "TournamentList", component: TournamentListScreen, path: "tournaments", tab: "HomeTab" },
  { name: "Tournament", component: TournamentScreen, path: "tournaments/:tournamentId" },
  {
    name: "TournamentEditor",
    component: TournamentEditorScreen,
    path: "esport/edit/tournament",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "TournamentRules",
    component: TournamentRulesScreen,
    path: "tournaments/:tournamentId/rules",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "TournamentSeeds",
    component: TournamentSeedsScreen,
    path: "tournaments/:tournamentId/seeds",
    options: SLIDE_UP_OPTIONS,
  },
];
