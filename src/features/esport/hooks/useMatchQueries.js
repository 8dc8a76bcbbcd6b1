import { mapPageItems, queryClient } from "@shared/query";
import { useRealtimeEvent } from "@shared/realtime";
import { mergeMatchUpdate, updateCachedMatch } from "../services/esportCache";
import { buildEsportKey, buildMatchKey } from "../services/esportQueryKeys";
import { useEsportList, useEsportQuery } from "./useEsportQueries";
/** @import { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query" */
/** @import { Match, MatchDetail } from "@shared/http/schema" */

const SCORING_POLL_INTERVAL_MS = 2000;
// Events reach only mounted queries, so a cached one is refetched when it mounts again.
export const LIVE_QUERY_OPTIONS = { staleTime: 0, meta: { isRealtime: true } };

/** Picks are scored by a job, shortly after the event that ends their match. */
function getScoringPollInterval(matches) {
  const isAwaitingPoints = matches.some(
    (match) => match.status === "finished" && match.ownPrediction?.pointsAwarded === null,
  );
  return isAwaitingPoints && SCORING_POLL_INTERVAL_MS;
}

/** A request that is under way may have been answered before the event, so it is repeated too. */
function refetchAfterEvent(queryKey, { isScoreOnly }) {
  if (!isScoreOnly || queryClient.isFetching({ queryKey }) > 0) {
    queryClient.invalidateQueries({ queryKey });
  }
}

/** @returns {UseQueryResult<MatchDetail>} */
export function useMatch(matchId) {
  const query = useEsportQuery(`/matches/${matchId}`, undefined, {
    ...LIVE_QUERY_OPTIONS,
    refetchInterval: ({ state }) => getScoringPollInterval(state.data ? [state.data.match] : []),
  });
  useRealtimeEvent("match:update", (event) => {
    if (event.score.id === matchId) {
      updateCachedMatch(event.score);
      refetchAfterEvent(buildMatchKey(matchId), event);
    }
  });
  return query;
}

/**
 * @param {string} path Any operation that returns a MatchPage.
 * @returns {UseInfiniteQueryResult<Match[]>}
 */
export function useMatchList(path) {
  const query = useEsportList(path, undefined, {
    ...LIVE_QUERY_OPTIONS,
    refetchInterval: ({ state }) => getScoringPollInterval(state.data?.pages[0].items ?? []),
  });
  useRealtimeEvent("match:update", (event) => {
    if (query.data?.some((match) => match.id === event.score.id)) {
      queryClient.setQueryData(buildEsportKey(path), (data) =>
        mapPageItems(data, (match) => mergeMatchUpdate(match, event.score)),
      );
    }
    refetchAfterEvent(buildEsportKey(path), event);
  });
  return query;
}
