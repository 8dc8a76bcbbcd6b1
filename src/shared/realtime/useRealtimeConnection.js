import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { queryClient } from "../query";
import { useServices } from "../services";
import { refreshCurrentUser } from "../session";
import { useSessionStore } from "../session/sessionStore";
import { openConnection } from "./connection";

function refetchRealtimeQueries() {
  queryClient.invalidateQueries({ predicate: (query) => query.meta?.isRealtime === true });
}

/** Holds the app's one socket, as the signed-in user or as a guest. */
export function useRealtimeConnection() {
  const { apiUrl, createSocketClass } = useServices();
  const token = useSessionStore((state) => state.token);

  useEffect(
    () =>
      openConnection({
        apiUrl,
        SocketClass: createSocketClass(token),
        onOpen: refetchRealtimeQueries,
        // The request gets a 401, which ends the session on this device.
        onSessionRevoked: refreshCurrentUser,
      }),
    [apiUrl, createSocketClass, token],
  );

  useEffect(() => focusManager.subscribe((isFocused) => isFocused && refetchRealtimeQueries()), []);
}
