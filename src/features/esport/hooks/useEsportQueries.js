import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { fetchJson } from "@shared/http";
import { usePaginatedQuery } from "@shared/query";
import { buildEsportKey } from "../services/esportQueryKeys";
/** @import { UseQueryResult } from "@tanstack/react-query" */
/** @import * as Api from "@shared/http/schema" */

export function useEsportQuery(path, params, options) {
  return useQuery({
    queryKey: buildEsportKey(path, params),
    queryFn: () => fetchJson(path, params),
    ...options,
  });
}

export function useEsportList(path, params, options) {
  return usePaginatedQuery({
    queryKey: buildEsportKey(path, params),
    fetchPage: (after) => fetchJson(path, { ...params, after }),
    ...options,
  });
}

/** @param {"/teams" | "/clans" | "/players" | "/tournaments"} collectionPath */
export function useRecordSearch(collectionPath, searchQuery) {
  return useEsportList(
    collectionPath,
    { q: searchQuery },
    { meta: { isPersisted: searchQuery === "" } },
  );
}

export function useTransferList() {
  return useEsportList("/transfers");
}

/** @returns {UseQueryResult<Api.TeamDetail>} */
export function useTeam(teamId) {
  return useEsportQuery(`/teams/${teamId}`);
}

/** @returns {UseQueryResult<Api.PlayerDetail>} */
export function usePlayer(playerId) {
  return useEsportQuery(`/players/${playerId}`);
}

/** @returns {UseQueryResult<Api.GameMap[]>} */
export function useGameMapList() {
  return useEsportList("/maps");
}

/** @returns {UseQueryResult<Api.GameMapDetail>} */
export function useGameMap(mapId) {
  return useEsportQuery(`/maps/${mapId}`);
}

/** @returns {UseQueryResult<Api.RankingSelection>} */
export function useRankingSelection(filters) {
  return useEsportQuery("/rankings", filters, { placeholderData: keepPreviousData });
}

/** @returns {UseQueryResult<Api.Tournament>} */
export function useTournament(tournamentId) {
  return useEsportQuery(`/tournaments/${tournamentId}`);
}
