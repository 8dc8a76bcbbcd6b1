import { queryClient } from "@shared/query";
import { PROFILE_KEY } from "./profileQueryKeys";

export function invalidateProfileQueries() {
  return queryClient.invalidateQueries({ queryKey: PROFILE_KEY });
}
