import { sendJson } from "@shared/http";

export function signUpTeam(tournamentId, teamId) {
  return sendJson("PUT", `/tournaments/${tournamentId}/entries/${teamId}`);
}

export function withdrawTeam(tournamentId, teamId) {
  return sendJson("DELETE", `/tournaments/${tournamentId}/entries/${teamId}`);
}

export function removeTeam(tournamentId, teamId) {
  return sendJson("DELETE", `/tournaments/${tournamentId}/seeds/${teamId}`);
}

export function setSeeds(tournamentId, teamIds) {
  return sendJson("PUT", `/tournaments/${tournamentId}/seeds`, { teamIds });
}

export function startTournament(tournamentId) {
  return sendJson("POST", `/tournaments/${tournamentId}/start`);
}
