import { teamGradients } from "@shared/theme/tokens";

/** A team with such a member is a clan. */
export function isUserCaptain({ role, toDate, player }) {
  return role === "captain" && !toDate && Boolean(player.user);
}

export function getTeamColor(team) {
  return teamGradients[team.color][0];
}
