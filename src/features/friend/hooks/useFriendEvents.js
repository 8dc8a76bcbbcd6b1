import { queryClient } from "@shared/query";
import { useRealtimeEvent } from "@shared/realtime";
import { FRIEND_KEY } from "../services/friendQueryKeys";

/** Keeps the friend queries current when another user sends or accepts a request. Mount it once. */
export function useFriendEvents() {
  useRealtimeEvent("notification:new", ({ type }) => {
    if (type === "friend" || type === "friend_accepted") {
      queryClient.invalidateQueries({ queryKey: FRIEND_KEY });
    }
  });
}
