import { sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

export function disbandClan(teamId) {
  return sendJson("DELETE", `/clans/${teamId}`);
}

/** @returns {Promise<Api.ClanForum>} */
export function ensureClanForum(teamId) {
  return sendJson("PUT", `/clans/${teamId}/forum`);
}

/** @param {Api.ClanInvitationInput} input */
export function createInvitation(teamId, input) {
  return sendJson("POST", `/clans/${teamId}/invitations`, input);
}

export function deleteInvitation(teamId, userId) {
  return sendJson("DELETE", `/clans/${teamId}/invitations/${userId}`);
}

export function joinClan(teamId) {
  return sendJson("PUT", `/clans/${teamId}/membership`);
}

export function leaveClan(teamId) {
  return sendJson("DELETE", `/clans/${teamId}/membership`);
}

/** @param {Api.TeamMember} member */
export function removeMember({ team, player }) {
  return sendJson("DELETE", `/clans/${team.id}/members/${player.id}`);
}

/** @param {Api.TeamMember} member */
export function transferCaptaincy({ team, player }) {
  return sendJson("PUT", `/clans/${team.id}/captain`, { playerId: player.id });
}
