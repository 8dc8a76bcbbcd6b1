import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { ChallengeEditorScreen } from "./screens/ChallengeEditorScreen";
import { ChallengeScreen } from "./screens/ChallengeScreen";
import { ClanEditorScreen } from "./screens/ClanEditorScreen";
import { ClanListScreen } from "./screens/ClanListScreen";
import { ClanScreen } from "./screens/ClanScreen";
import { DisputeListScreen } from "./screens/DisputeListScreen";
import { DisputeScreen } from "./screens/DisputeScreen";
import { InvitationScreen } from "./screens/InvitationScreen";
import { ResultReportScreen, RulingScreen } from "./screens/ResultScreens";

const formRoutes = [
  { name: "ClanEditor", component: ClanEditorScreen, path: "clan-editor" },
  { name: "ClanInvitation", component: InvitationScreen, path: "clans/:teamId/invite" },
  {
    name: "ClanChallengeEditor",
    component: ChallengeEditorScreen,
    path: "clans/:teamId/challenge",
  },
  {
    name: "ClanResultReport",
    component: ResultReportScreen,
    path: "clan-challenges/:challengeId/report",
  },
  { name: "ClanDispute", component: DisputeScreen, path: "clan-challenges/:challengeId/dispute" },
  { name: "ClanRuling", component: RulingScreen, path: "clan-challenges/:challengeId/ruling" },
];

export const clanRoutes = [
  { name: "ClanList", component: ClanListScreen, path: "clans", tab: "HomeTab" },
  { name: "Clan", component: ClanScreen, path: "clans/:teamId" },
  { name: "ClanChallenge", component: ChallengeScreen, path: "clan-challenges/:challengeId" },
  { name: "ClanDisputeList", component: DisputeListScreen, path: "clan-disputes" },
  ...formRoutes.map((route) => ({ ...route, options: SLIDE_UP_OPTIONS })),
];
