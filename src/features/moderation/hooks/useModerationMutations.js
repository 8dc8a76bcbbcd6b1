import { useMutation } from "@tanstack/react-query";
import { showToast } from "@shared/feedback";
import { queryClient, useIdempotentMutation } from "@shared/query";
import { MODERATION_KEY } from "../services/moderationQueryKeys";
import {
  banUser,
  createReport,
  liftBan,
  moderateContent,
  updateBlockedTerms,
} from "../services/moderationRequests";

const DECISION_MESSAGES = {
  hide: "Hidden from everyone",
  restore: "Visible again",
  resolve: "Reports resolved",
  reject: "Reports rejected",
};

function announceChange(message) {
  showToast(message);
  queryClient.invalidateQueries({ queryKey: MODERATION_KEY });
}

export function useCreateReport() {
  return useIdempotentMutation({
    mutationFn: createReport,
    onSuccess: () => showToast("Thanks. A moderator will take a look"),
    meta: { isErrorShownInline: true },
  });
}

export function useModerateContent() {
  return useMutation({
    mutationFn: moderateContent,
    onSuccess: (result, { decision }) => {
      showToast(DECISION_MESSAGES[decision]);
      // Any feature may have cached the content.
      queryClient.invalidateQueries();
    },
  });
}

export function useBanUser(userId) {
  return useMutation({
    mutationFn: (input) => banUser(userId, input),
    onSuccess: () => announceChange("Member banned"),
    meta: { isErrorShownInline: true },
  });
}

export function useLiftBan() {
  return useMutation({ mutationFn: liftBan, onSuccess: () => announceChange("Ban lifted") });
}

export function useUpdateBlockedTerms() {
  return useMutation({
    mutationFn: updateBlockedTerms,
    onSuccess: () => announceChange("Blocked terms saved"),
    meta: { isErrorShownInline: true },
  });
}
