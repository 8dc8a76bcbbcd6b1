export const ESPORT_KEY = ["esport"];

/** path and params are those of the GET request. */
export function buildEsportKey(path, params = {}) {
  return [...ESPORT_KEY, path, params];
}

export function buildMatchKey(matchId) {
  return buildEsportKey(`/matches/${matchId}`);
}

export function buildEditedRecordKey(path) {
  return [...ESPORT_KEY, "editedRecord", path];
}
