import { useEffect } from "react";
import { useFriendEvents } from "@features/friend";
import { useMessageEvents } from "@features/message";
import { NotificationEffects } from "@features/notification";
import { useRealtimeConnection } from "@shared/realtime";
import { useServices } from "@shared/services";
import { useCurrentUser, useCurrentUserRefresh } from "@shared/session";

/** Runs the work that follows the session and belongs to no screen. */
export function SessionEffects() {
  const { crashReporter } = useServices();
  const userId = useCurrentUser()?.id ?? null;

  useCurrentUserRefresh();
  useRealtimeConnection();
  useFriendEvents();
  useMessageEvents();
  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  return userId && <NotificationEffects key={userId} />;
}
