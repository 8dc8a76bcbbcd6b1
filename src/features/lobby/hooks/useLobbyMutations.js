import { useMutation } from "@tanstack/react-query";
import { playHaptic } from "@shared/feedback";
import { useIdempotentMutation, useRequestAction } from "@shared/query";
import { invalidateLobbyQueries } from "../services/lobbyCache";
import { joinLobby } from "../services/lobbyRequests";

export function useLobbyAction() {
  return useRequestAction(invalidateLobbyQueries);
}

/** Returns the `onSubmit` of a FormScreen. sendRequest receives `(recordId, values, idempotencyKey)`. */
export function useLobbyFormSubmit(sendRequest, recordId) {
  return useIdempotentMutation({
    mutationFn: (values, idempotencyKey) => sendRequest(recordId, values, idempotencyKey),
    onSuccess() {
      invalidateLobbyQueries();
    },
    meta: { isErrorShownInline: true },
  }).mutateAsync;
}

/** `mutate` takes the side. */
export function useJoinLobby(lobbyId) {
  return useMutation({
    mutationFn: (side) => joinLobby(lobbyId, side),
    onSuccess() {
      playHaptic("success");
      return invalidateLobbyQueries();
    },
    // The refusal may be that the side has filled, which the refetched lobby then shows.
    onError() {
      invalidateLobbyQueries();
    },
  });
}
