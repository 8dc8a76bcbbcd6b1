import { queryClient } from "@shared/query";
import { LOBBY_KEY } from "./lobbyQueryKeys";

export function invalidateLobbyQueries() {
  return queryClient.invalidateQueries({ queryKey: LOBBY_KEY });
}
