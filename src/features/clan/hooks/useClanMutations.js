import { useMutation } from "@tanstack/react-query";
import { invalidateEsportQueries } from "@features/esport";
import { showToast } from "@shared/feedback";
import { useIdempotentMutation, useRequestAction } from "@shared/query";
import { invalidateRosterQueries } from "../services/clanCache";
import { ensureClanForum } from "../services/clanRequests";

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

export function useCreateClanForum() {
  return useMutation({ mutationFn: ensureClanForum, onSuccess: invalidateRosterQueries });
}
