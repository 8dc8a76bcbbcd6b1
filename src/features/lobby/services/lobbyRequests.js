import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/**
 * @param {Api.LobbyKind | "past"} filter
 * @returns {Promise<Api.LobbyPage>}
 */
export function fetchLobbyPage(filter, after) {
  return filter === "past"
    ? fetchJson("/past-lobbies", { after })
    : fetchJson("/lobbies", { kind: filter, after });
}

/** @returns {Promise<Api.Lobby>} */
export function fetchLobby(lobbyId) {
  return fetchJson(`/lobbies/${lobbyId}`);
}

/** Creates a lobby when lobbyId is undefined. */
export function saveLobby(lobbyId, input, idempotencyKey) {
  return lobbyId
    ? sendJson("PUT", `/lobbies/${lobbyId}`, input)
    : sendJson("POST", "/lobbies", input, idempotencyKey);
}

export function cancelLobby(lobbyId) {
  return sendJson("PUT", `/lobbies/${lobbyId}/cancellation`);
}

export function joinLobby(lobbyId, side) {
  return sendJson("PUT", `/lobbies/${lobbyId}/slot`, { side });
}

export function leaveLobby(lobbyId) {
  return sendJson("DELETE", `/lobbies/${lobbyId}/slot`);
}

/** @param {Api.LobbyScore} score */
export function setLobbyResult(lobbyId, score) {
  return sendJson("PUT", `/lobbies/${lobbyId}/result`, score);
}

/** @returns {Promise<Api.LobbyLateLeavePage>} */
export function fetchLateLeavePage(after) {
  return fetchJson("/lobby-late-leaves", { after });
}

/** @returns {Promise<Api.LobbyPostPage>} */
export function fetchLobbyPostPage(filters, after) {
  return fetchJson("/lobby-posts", { ...filters, after });
}

/** @returns {Promise<Api.LobbyPostGameList>} */
export function fetchLobbyPostGames(kind) {
  return fetchJson("/lobby-post-games", { kind });
}

/** @returns {Promise<Api.LobbyPost>} */
export function fetchLobbyPost(postId) {
  return fetchJson(`/lobby-posts/${postId}`);
}

/** Creates a post when postId is undefined. */
export function saveLobbyPost(postId, input, idempotencyKey) {
  return postId
    ? sendJson("PUT", `/lobby-posts/${postId}`, input)
    : sendJson("POST", "/lobby-posts", input, idempotencyKey);
}

export function deleteLobbyPost(postId) {
  return sendJson("DELETE", `/lobby-posts/${postId}`);
}
