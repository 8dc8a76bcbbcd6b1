import { useQuery } from "@tanstack/react-query";
import { LIVE_QUERY_OPTIONS } from "@features/esport";
import { restartQueries, usePaginatedQuery } from "@shared/query";
import { useRealtimeEvent } from "@shared/realtime";
import {
  buildLobbyKey,
  buildLobbyListKey,
  buildLobbyPostGamesKey,
  buildLobbyPostKey,
  buildLobbyPostListKey,
  LATE_LEAVES_KEY,
  LOBBY_LISTS_KEY,
} from "../services/lobbyQueryKeys";
import {
  fetchLateLeavePage,
  fetchLobby,
  fetchLobbyPage,
  fetchLobbyPost,
  fetchLobbyPostGames,
  fetchLobbyPostPage,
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

export function useLobbyPostList(filters) {
  return usePaginatedQuery({
    queryKey: buildLobbyPostListKey(filters),
    fetchPage: (after) => fetchLobbyPostPage(filters, after),
  });
}

export function useLobbyPostGames(kind) {
  return useQuery({
    queryKey: buildLobbyPostGamesKey(kind),
    queryFn: () => fetchLobbyPostGames(kind),
  });
}

export function useLobbyPost(postId) {
  return useQuery({ queryKey: buildLobbyPostKey(postId), queryFn: () => fetchLobbyPost(postId) });
}
