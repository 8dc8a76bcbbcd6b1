import { queryClient, useIdempotentMutation, useRequestAction } from "@shared/query";
import { LOBBY_ROOT_KEY } from "../services/lobbyQueryKeys";

function invalidateLobbyQueries() {
  return queryClient.invalidateQueries({ queryKey: LOBBY_ROOT_KEY });
}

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
