import { queryClient } from "@shared/query";

/** A roster decides forum access and the label beside a nickname, so it concerns every feature's queries. */
export function invalidateRosterQueries() {
  return queryClient.invalidateQueries();
}
