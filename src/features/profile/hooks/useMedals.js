import { useMutation, useQuery } from "@tanstack/react-query";
import { useIdempotentMutation } from "@shared/query";
import { awardMedal, fetchMedals, saveMedal } from "../services/medalRequests";
import { invalidateProfileQueries } from "../services/profileCache";
import { MEDALS_KEY } from "../services/profileQueryKeys";

export function useMedals() {
  return useQuery({ queryKey: MEDALS_KEY, queryFn: fetchMedals, select: (list) => list.items });
}

export function useSaveMedal(medalId) {
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) => saveMedal(medalId, input, idempotencyKey),
    onSuccess: invalidateProfileQueries,
    meta: { isErrorShownInline: true },
  });
}

export function useAwardMedal() {
  return useMutation({
    mutationFn: awardMedal,
    onSuccess: invalidateProfileQueries,
    meta: { isErrorShownInline: true },
  });
}
