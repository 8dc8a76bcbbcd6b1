import { invalidateEsportQueries } from "@features/esport";
import { showToast } from "@shared/feedback";
import { queryClient, useIdempotentMutation, useRequestAction } from "@shared/query";

/** A roster decides forum access and the label beside a nickname, so it concerns every feature's queries. */
export function invalidateRosterQueries() {
  return queryClient.invalidateQueries();
}

export function useRosterAction() {
  return useRequestAction(invalidateRosterQueries);
}

/** Returns the `onSubmit` of a FormScreen. sendRequest receives `(values, idempotencyKey)`. */
export function useClanFormSubmit(sendRequest, successMessage) {
  return useIdempotentMutation({
    mutationFn: sendRequest,
    onSuccess() {
      invalidateEsportQueries();
      showToast(successMessage);
    },
    meta: { isErrorShownInline: true },
  }).mutateAsync;
}
