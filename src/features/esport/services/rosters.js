/** A team with such a member is a clan. */
export function isUserCaptain({ role, toDate, player }) {
  return role === "captain" && !toDate && Boolean(player.user);
}
