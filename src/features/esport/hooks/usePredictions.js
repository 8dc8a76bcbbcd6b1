import { useMutation } from "@tanstack/react-query";
import { playHaptic } from "@shared/feedback";
import { invalidateEsportQueries } from "../services/esportCache";
import { savePrediction } from "../services/esportRequests";
import { useEsportList, useEsportQuery } from "./useEsportQueries";
/** @import { UseQueryResult } from "@tanstack/react-query" */
/** @import { LeaderboardEntry, PredictionSplit } from "@shared/http/schema" */

const LEADERBOARD_PATH = "/prediction-leaderboard";
const selectOwnEntry = ({ pages }) => pages[0].ownEntry ?? null;

/** Returns the user's valid pick on match, which is the one being sent while a request is under way. */
export function usePick(match) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: savePrediction,
    onSuccess() {
      playHaptic("success");
      return invalidateEsportQueries();
    },
    // The refusal may be that picks have locked, which the refetched match then shows.
    onError() {
      invalidateEsportQueries();
    },
  });
  const storedPick = match.ownPrediction?.isVoid ? undefined : match.ownPrediction;
  return {
    pick: isPending ? variables : storedPick,
    isPending,
    savePick: (pickA, pickB) => mutate({ matchId: match.id, pickA, pickB }),
  };
}

/** @returns {UseQueryResult<PredictionSplit>} */
export function usePredictionSplit(matchId) {
  return useEsportQuery(`/matches/${matchId}/prediction-split`, undefined, { staleTime: 0 });
}

/** @returns {UseQueryResult<LeaderboardEntry[]>} */
export function useLeaderboard(scope) {
  return useEsportList(LEADERBOARD_PATH, { scope });
}

/** @returns {UseQueryResult<LeaderboardEntry | null>} */
export function useOwnLeaderboardEntry(scope) {
  return useEsportList(LEADERBOARD_PATH, { scope }, { select: selectOwnEntry, staleTime: 0 });
}
