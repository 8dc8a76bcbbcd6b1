import { useEffect } from "react";
import { useRealtimeConnection } from "@shared/realtime";
import { useServices } from "@shared/services";
import { useCurrentUser, useCurrentUserRefresh } from "@shared/session";

/** Runs the work that follows the session and belongs to no screen. */
export function SessionEffects() {
  const { crashReporter } = useServices();
  const userId = useCurrentUser()?.id ?? null;

  useCurrentUserRefresh();
  useRealtimeConnection();
  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  return null;
}
