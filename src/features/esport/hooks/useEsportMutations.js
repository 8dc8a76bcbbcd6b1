import { useMutation } from "@tanstack/react-query";
import { playHaptic } from "@shared/feedback";
import { useRequestAction } from "@shared/query";
import { invalidateEsportQueries, updateCachedMatch } from "../services/esportCache";
import { setMemberRole } from "../services/esportRequests";

/** `mutate` takes a function that sends one edit of a match and returns the new match. */
export function useLiveScoreEdit() {
  return useMutation({
    mutationFn: (sendRequest) => sendRequest(),
    onSuccess(match) {
      playHaptic("light");
      updateCachedMatch(match);
    },
    // After a conflict or a lost response, the stored score differs from the one on screen.
    onError() {
      invalidateEsportQueries();
    },
  });
}

export function useSetMemberRole() {
  return useMutation({ mutationFn: setMemberRole, onSuccess: invalidateEsportQueries });
}

export function useEsportAction() {
  return useRequestAction(invalidateEsportQueries);
}
