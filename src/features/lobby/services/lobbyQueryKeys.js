export const LOBBY_ROOT_KEY = ["lobby"];
export const LOBBY_LISTS_KEY = [...LOBBY_ROOT_KEY, "lists"];
export const LATE_LEAVES_KEY = [...LOBBY_ROOT_KEY, "lateLeaves"];

export const buildLobbyListKey = (filter) => [...LOBBY_LISTS_KEY, filter];
export const buildLobbyKey = (lobbyId) => [...LOBBY_ROOT_KEY, "lobby", lobbyId];
export const buildPostListKey = (filters) => [...LOBBY_ROOT_KEY, "posts", filters];
export const buildPostGamesKey = (kind) => [...LOBBY_ROOT_KEY, "postGames", kind];
export const buildPostKey = (postId) => [...LOBBY_ROOT_KEY, "post", postId];
