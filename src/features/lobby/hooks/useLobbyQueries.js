import { useQuery } from "@tanstack/react-query";
import { LIVE_QUERY_OPTIONS } from "@features/esport";
import { restartQueries, usePaginatedQuery } from "@shared/query";
import { useRealtimeEvent } from "@shared/realtime";
import {
  buildLobbyKey,
  buildLobbyListKey,
  buildPostGamesKey,
  buildPostKey,
  buildPostListKey,
  LATE_LEAVES_KEY,
  LOBBY_LISTS_KEY,
} from "../services/lobbyQueryKeys";
import {
  fetchLateLeavePage,
  fetchLobby,
  fetchLobbyPage,
  fetchPost,
  fetchPostGames,
  fetchPostPage,
} from "../services/lobbyRequests";

export function useLobbyList(filter) {
  useRealtimeEvent("lobby:update", () => restartQueries(LOBBY_LISTS_KEY));
  return usePaginatedQuery({
    queryKey: buildLobbyListKey(filter),
    fetchPage: (after) => fetchLobbyPage(filter, after),
    ...LIVE_QUERY_OPTIONS,
  });
}

export function useLobby(lobbyId) {
  const queryKey = buildLobbyKey(lobbyId);
  useRealtimeEvent("lobby:update", ({ id }) => {
    if (id === lobbyId) restartQueries(queryKey);
  });
  return useQuery({ queryKey, queryFn: () => fetchLobby(lobbyId), ...LIVE_QUERY_OPTIONS });
}

export function useLateLeaveList() {
  return usePaginatedQuery({ queryKey: LATE_LEAVES_KEY, fetchPage: fetchLateLeavePage });
}

export function usePostList(filters) {
  return usePaginatedQuery({
    queryKey: buildPostListKey(filters),
    fetchPage: (after) => fetchPostPage(filters, after),
  });
}

export function usePostGames(kind) {
  return useQuery({ queryKey: buildPostGamesKey(kind), queryFn: () => fetchPostGames(kind) });
}

export function usePost(postId) {
  return useQuery({ queryKey: buildPostKey(postId), queryFn: () => fetchPost(postId) });
}
