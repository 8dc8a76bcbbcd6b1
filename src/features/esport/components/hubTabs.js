import Shield from "lucide-react-native/icons/shield";
import Swords from "lucide-react-native/icons/swords";
import Trophy from "lucide-react-native/icons/trophy";
import UserRound from "lucide-react-native/icons/user-round";
import { LiveTab, ResultsTab } from "./MatchTabs";
import { MatchView } from "./MatchView";
import { PlayerView } from "./PlayerView";
import { RankingsTab } from "./RankingsTab";
import { PlayersTab, TeamsTab, TournamentsTab } from "./SearchableTabs";
import { TeamView } from "./TeamView";
import { TournamentPreview } from "./TournamentPreview";
import { TransfersTab } from "./TransfersTab";

const MATCH_DETAIL = {
  routeName: "Match",
  paramName: "matchId",
  Pane: MatchView,
  emptyState: {
    icon: Swords,
    title: "Pick a match",
    message: "Its maps, lineups and comments open here.",
  },
};
const TEAM_DETAIL = {
  routeName: "Team",
  paramName: "teamId",
  Pane: TeamView,
  emptyState: {
    icon: Shield,
    title: "Pick a team",
    message: "Its roster, matches and statistics open here.",
  },
};
const PLAYER_DETAIL = {
  routeName: "Player",
  paramName: "playerId",
  Pane: PlayerView,
  emptyState: {
    icon: UserRound,
    title: "Pick a player",
    message: "Their teams and transfers open here.",
  },
};
const TOURNAMENT_DETAIL = {
  routeName: "Tournament",
  paramName: "tournamentId",
  Pane: TournamentPreview,
  emptyState: { icon: Trophy, title: "Pick a tournament", message: "Its matches open here." },
};

/**
 * `Content` receives `selectedId`, `onOpen(id)`, and a moderator's `addAction` for its empty state.
 * `detail` is what a row opens: a route on a phone, and a pane with the route's parameters on a tablet.
 */
export const HUB_TABS = [
  {
    value: "live",
    label: "Live",
    Content: LiveTab,
    detail: MATCH_DETAIL,
    addLabel: "New match",
    editorName: "MatchEditor",
  },
  {
    value: "results",
    label: "Results",
    Content: ResultsTab,
    detail: MATCH_DETAIL,
    addLabel: "New match",
    editorName: "MatchEditor",
  },
  {
    value: "rankings",
    label: "Rankings",
    Content: RankingsTab,
    detail: TEAM_DETAIL,
    addLabel: "New ranking",
    editorName: "RankingEditor",
  },
  {
    value: "teams",
    label: "Teams",
    Content: TeamsTab,
    detail: TEAM_DETAIL,
    addLabel: "New team",
    editorName: "TeamEditor",
  },
  {
    value: "players",
    label: "Players",
    Content: PlayersTab,
    detail: PLAYER_DETAIL,
    addLabel: "New player",
    editorName: "PlayerEditor",
  },
  {
    value: "transfers",
    label: "Transfers",
    Content: TransfersTab,
    detail: PLAYER_DETAIL,
    addLabel: "New transfer",
    editorName: "TransferEditor",
  },
  {
    value: "tournaments",
    label: "Tournaments",
    Content: TournamentsTab,
    detail: TOURNAMENT_DETAIL,
    addLabel: "New tournament",
    editorName: "TournamentEditor",
  },
];
