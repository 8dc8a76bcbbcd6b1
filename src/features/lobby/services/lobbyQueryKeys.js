export const LOBBY_KEY = ["lobby"];
export const LOBBY_LISTS_KEY = [...LOBBY_KEY, "lists"];
export const LATE_LEAVES_KEY = [...LOBBY_KEY, "lateLeaves"];

export const buildLobbyListKey = (filter) => [...LOBBY_LISTS_KEY, filter];
export const buildLobbyKey = (lobbyId) => [...LOBBY_KEY, "lobby", lobbyId];
export const buildLobbyPostListKey = (filters) => [...LOBBY_KEY, "posts", filters];
export const buildLobbyPostGamesKey = (kind) => [...LOBBY_KEY, "postGames", kind];
export const buildLobbyPostKey = (postId) => [...LOBBY_KEY, "post", postId];
