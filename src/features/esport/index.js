export { MatchSkeleton, RecordSkeleton } from "./components/DetailSkeletons";
export { FormRecordField } from "./components/FormRecordField";
export { LiveMatchTile } from "./components/LiveMatchTile";
export { MapNameField } from "./components/MapNameField";
export { MapScoreCard } from "./components/MapScoreCard";
export { MatchList } from "./components/MatchList";
export { MatchResultFields } from "./components/MatchResultFields";
export { RatioRow } from "./components/RatioRow";
export { RecordEditor } from "./components/RecordEditor";
export { PlayerRow, TeamRow } from "./components/RecordRows";
export { Scoreboard } from "./components/Scoreboard";
export { StatisticTiles } from "./components/StatisticTiles";
export { TeamCrest } from "./components/TeamCrest";
export { TeamFields } from "./components/TeamFields";
export { TeamBackdrop, TeamGlows } from "./components/TeamGlows";
export { TeamHeading } from "./components/TeamHeading";
export { TournamentCard } from "./components/TournamentCard";
export { TournamentMatchesTab } from "./components/TournamentMatchesTab";
export { TournamentSummary } from "./components/TournamentSummary";
export { useEsportAction } from "./hooks/useEsportMutations";
export {
  useEsportList,
  useEsportQuery,
  useRecordSearch,
  useTournament,
} from "./hooks/useEsportQueries";
export { LIVE_QUERY_OPTIONS } from "./hooks/useMatchQueries";
export { esportRoutes } from "./routes";
export { invalidateEsportQueries } from "./services/esportCache";
export { buildEsportKey } from "./services/esportQueryKeys";
export { sendEdit } from "./services/esportRequests";
export { isMatchOver } from "./services/matchState";
export { formatPairing, formatScore, summarizeMatch } from "./services/matchText";
export {
  BRACKET_FORMAT_LABELS,
  buildBestOfOptions,
  ROLE_LABELS,
  TOURNAMENT_STATUS_LABELS,
} from "./services/options";
export { formatMembershipDates, formatTeamCount } from "./services/recordText";
export { buildResultInput, buildResultValues, resultSchema } from "./services/resultForm";
export { buildTeamValues, teamSchema } from "./services/teamForm";
export { isUserCaptain } from "./services/teams";
