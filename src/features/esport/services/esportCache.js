import { queryClient } from "@shared/query";
import { buildMatchKey, ESPORT_KEY } from "./esportQueryKeys";

export function invalidateEsportQueries() {
  return queryClient.invalidateQueries({ queryKey: ESPORT_KEY });
}

/** Returns match with the fields of update, when that is a later revision of the same match. */
export function mergeMatchUpdate(match, update) {
  return match.id === update.id && update.revision > match.revision
    ? { ...match, ...update }
    : match;
}

export function updateCachedMatch(update) {
  queryClient.setQueryData(
    buildMatchKey(update.id),
    (detail) => detail && { ...detail, match: mergeMatchUpdate(detail.match, update) },
  );
}
