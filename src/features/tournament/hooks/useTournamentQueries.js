import {
  buildEsportKey,
  LIVE_QUERY_OPTIONS,
  useEsportList,
  useEsportQuery,
} from "@features/esport";
import { queryClient, restartQueries } from "@shared/query";
import { useRealtimeEvent } from "@shared/realtime";
/** @import { UseQueryResult } from "@tanstack/react-query" */
/** @import * as Api from "@shared/http/schema" */

export function useTournamentList(status) {
  return useEsportList("/tournaments", { status });
}

/** @returns {UseQueryResult<Api.TournamentStatistics>} */
export function useTournamentStatistics(tournamentId) {
  return useEsportQuery(`/tournaments/${tournamentId}/statistics`);
}

/** @returns {UseQueryResult<Api.TournamentEntryList>} */
export function useTournamentEntries(tournamentId) {
  return useEsportQuery(`/tournaments/${tournamentId}/entries`, undefined, { staleTime: 0 });
}

function applyScore(bracket, { id, scoreA, scoreB }) {
  const updateNode = (node) =>
    node.match?.id === id ? { ...node, match: { ...node.match, scoreA, scoreB } } : node;
  return { ...bracket, nodes: bracket.nodes.map(updateNode) };
}

/** @returns {UseQueryResult<Api.Bracket>} */
export function useBracket(tournamentId) {
  const path = `/tournaments/${tournamentId}/bracket`;
  const query = useEsportQuery(path, undefined, LIVE_QUERY_OPTIONS);
  useRealtimeEvent("match:update", ({ score, isScoreOnly }) => {
    if (!query.data?.nodes.some((node) => node.match?.id === score.id)) {
      return;
    }
    if (isScoreOnly) {
      queryClient.setQueryData(buildEsportKey(path), (bracket) => applyScore(bracket, score));
    } else {
      restartQueries(buildEsportKey(path));
      restartQueries(buildEsportKey(`/tournaments/${tournamentId}`));
    }
  });
  return query;
}
