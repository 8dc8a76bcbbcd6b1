import { useMutation } from "@tanstack/react-query";
import { playHaptic, showToast } from "@shared/feedback";
import { queryClient, useIdempotentMutation, useRequestAction } from "@shared/query";
import { invalidateProfileQueries } from "../services/profileCache";
import { buyBeer, updateProfile } from "../services/profileRequests";

export function useUpdateProfile() {
  return useMutation({
    mutationFn: updateProfile,
    // The avatar is part of every feature's data.
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
    meta: { isErrorShownInline: true },
  });
}

export function useBuyBeer() {
  return useIdempotentMutation({
    mutationFn: (user, idempotencyKey) => buyBeer(user.id, idempotencyKey),
    onSuccess: (result, user) => {
      playHaptic("success");
      showToast(`Cheers! You bought ${user.username} a beer`);
      return invalidateProfileQueries();
    },
  });
}

export function useProfileAction() {
  return useRequestAction(invalidateProfileQueries);
}
