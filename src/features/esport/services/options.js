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

export const BRACKET_FORMAT_LABELS = {
  single_elimination: "Single elimination",
  double_elimination: "Double elimination",
  round_robin: "Round robin",
};

export function buildBestOfOptions(mapCounts) {
  return mapCounts.map((value) => ({ value, label: `Best of ${value}` }));
}
