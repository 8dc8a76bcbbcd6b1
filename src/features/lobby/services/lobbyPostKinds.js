/** By the API's LobbyPostKind. */
export const LOBBY_POST_KINDS = {
  looking_for_team: {
    label: "Looking for team",
    bodyPlaceholder: "Your role, your level, and when you play",
    defaultLifetimeDays: 30,
  },
  free_game: {
    label: "Free game",
    bodyPlaceholder: "Where to get it, and why it’s worth it",
    defaultLifetimeDays: 7,
  },
};
