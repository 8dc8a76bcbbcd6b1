import { useIdempotentMutation, useRequestAction } from "@shared/query";
import { invalidateLobbyQueries } from "../services/lobbyCache";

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
