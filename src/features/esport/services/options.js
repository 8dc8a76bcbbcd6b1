export const ROLE_LABELS = {
  captain: "Captain",
  player: "Player",
  substitute: "Substitute",
  coach: "Coach",
};

export const TOURNAMENT_STATUS_LABELS = {
  upcoming: "Upcoming",
  live: "Live",
  finished: "Finished",
};

export function buildOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
