import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { ClanChallengeEditorScreen } from "./screens/ClanChallengeEditorScreen";
import { ClanChallengeScreen } from "./screens/ClanChallengeScreen";
import { ClanDisputeListScreen } from "./screens/ClanDisputeListScreen";
import { ClanDisputeScreen } from "./screens/ClanDisputeScreen";
import { ClanEditorScreen } from "./screens/ClanEditorScreen";
import { ClanInvitationScreen } from "./screens/ClanInvitationScreen";
import { ClanListScreen } from "./screens/ClanListScreen";
import { ClanResultReportScreen } from "./screens/ClanResultReportScreen";
import { ClanRulingScreen } from "./screens/ClanRulingScreen";
import { ClanScreen } from "./screens/ClanScreen";

export const clanRoutes = [
  { name: "ClanList", component: ClanListScreen, path: "clans", tab: "HomeTab" },
  { name: "Clan", component: ClanScreen, path: "clans/:teamId" },
  { name: "ClanChallenge", component: ClanChallengeScreen, path: "clan-challenges/:challengeId" },
  { name: "ClanDisputeList", component: ClanDisputeListScreen, path: "clan-disputes" },
  {
    name: "ClanEditor",
    component: ClanEditorScreen,
    path: "clan-editor",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "ClanInvitation",
    component: ClanInvitationScreen,
    path: "clans/:teamId/invite",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "ClanChallengeEditor",
    component: ClanChallengeEditorScreen,
    path: "clans/:teamId/challenge",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "ClanResultReport",
    component: ClanResultReportScreen,
    path: "clan-challenges/:challengeId/report",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "ClanDispute",
    component: ClanDisputeScreen,
    path: "clan-challenges/:challengeId/dispute",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "ClanRuling",
    component: ClanRulingScreen,
    path: "clan-challenges/:challengeId/ruling",
    options: SLIDE_UP_OPTIONS,
  },
];
