import { LIVE_QUERY_OPTIONS, useEsportList, useEsportQuery } from "@features/esport";
import { useRealtimeEvent } from "@shared/realtime";
import { useCurrentUser } from "@shared/session";
/** @import { UseQueryResult } from "@tanstack/react-query" */
/** @import * as Api from "@shared/http/schema" */

/** @returns {UseQueryResult<Api.ClanDetail>} */
export function useClan(teamId) {
  return useEsportQuery(`/clans/${teamId}`, undefined, { staleTime: 0 });
}

/** @returns {UseQueryResult<Api.OwnClanList>} The user's invitations and clans. */
export function useOwnClans() {
  return useEsportQuery("/own-clans", undefined, { enabled: Boolean(useCurrentUser()) });
}

/** @returns {Api.Team[]} */
export function useCaptainedTeams() {
  const clans = useOwnClans().data?.items ?? [];
  return clans.filter((clan) => clan.ownRole === "captain").map((clan) => clan.team);
}

/** The other captain's steps arrive as notifications. */
function useChallengeRefetch(query) {
  useRealtimeEvent("notification:new", ({ targetType }) => {
    if (targetType === "clan_challenge") query.refetch();
  });
  return query;
}

export function useChallengeList(teamId) {
  return useChallengeRefetch(
    useEsportList(`/clans/${teamId}/challenges`, undefined, LIVE_QUERY_OPTIONS),
  );
}

/** @returns {UseQueryResult<Api.ClanChallenge>} */
export function useChallenge(challengeId) {
  return useChallengeRefetch(
    useEsportQuery(`/clan-challenges/${challengeId}`, undefined, LIVE_QUERY_OPTIONS),
  );
}

export function useDisputeList() {
  return useEsportList("/clan-disputes", undefined, { staleTime: 0 });
}
