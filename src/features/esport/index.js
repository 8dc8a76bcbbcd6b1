export { FormRecordField } from "./components/FormRecordField";
export { LiveMatchTile } from "./components/LiveMatchTile";
export { MapScoreCard } from "./components/MapScoreCard";
export { MapNameField } from "./components/MapScoreFields";
export { MatchList } from "./components/MatchList";
export { MatchResultFields } from "./components/MatchResultFields";
export { RecordEditor } from "./components/RecordEditor";
export { PlayerRow, TeamRow } from "./components/RecordRows";
export { Scoreboard } from "./components/Scoreboard";
export { RatioRow } from "./components/ShareBar";
export { StatisticTiles } from "./components/StatisticTiles";
export { TeamCrest } from "./components/TeamCrest";
export { TeamFields } from "./components/TeamFields";
export { TeamGlows } from "./components/TeamGlows";
export { TeamBackdrop, TeamHeading } from "./components/TeamHeading";
export { TournamentCard, TournamentSummary } from "./components/TournamentSummary";
export { useEsportList, useEsportQuery, useRecordSearch } from "./hooks/useEsportQueries";
export { LIVE_QUERY_OPTIONS } from "./hooks/useMatchQueries";
export { esportRoutes } from "./routes";
export { invalidateEsportQueries } from "./services/esportCache";
export { buildEsportKey } from "./services/esportQueryKeys";
export { sendEdit } from "./services/esportRequests";
export {
  buildResultInput,
  buildResultValues,
  buildTeamValues,
  resultSchema,
  teamSchema,
} from "./services/formValues";
export { formatScore, summarizeMatch } from "./services/matchText";
export {
  BRACKET_FORMAT_LABELS,
  buildBestOfOptions,
  ROLE_LABELS,
  TOURNAMENT_STATUS_LABELS,
} from "./services/options";
export { formatMembershipDates, formatTeamCount } from "./services/recordText";
export { isUserCaptain } from "./services/rosters";
