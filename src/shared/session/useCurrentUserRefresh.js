import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { fetchJson } from "../http";
import { queryClient } from "../query";
import { getCurrentUser, useCurrentUser, useSessionStore } from "./sessionStore";

const CURRENT_USER_KEY = "currentUser";

/** Keeps the session's user equal to the server's: at start, on resume and after refreshCurrentUser. */
export function useCurrentUserRefresh() {
  const userId = useCurrentUser()?.id;
  const { data: user } = useQuery({
    queryKey: [CURRENT_USER_KEY, userId],
    queryFn: () => fetchJson("/me"),
    enabled: userId !== undefined,
    meta: { isPersisted: false },
  });

  useEffect(() => {
    if (user && user.id === getCurrentUser()?.id) {
      useSessionStore.setState({ user });
    }
  }, [user]);
}

/** Call after a write that changes the user's points, role or appearance. */
export function refreshCurrentUser() {
  return queryClient.invalidateQueries({ queryKey: [CURRENT_USER_KEY] });
}
