import { queryClient } from "@shared/query";
import { PROFILE_KEY } from "./profileQueryKeys";

export function refreshProfiles() {
  return queryClient.invalidateQueries({ queryKey: PROFILE_KEY });
}
