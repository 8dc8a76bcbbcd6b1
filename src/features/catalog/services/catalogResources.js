const rootKey = ["catalog"];

export const DOWNLOADS = { path: "/downloads", rootKey };
export const GAME_SERVERS = { path: "/game-servers", rootKey };
export const CHAPTERS = { path: "/book-chapters", rootKey };
