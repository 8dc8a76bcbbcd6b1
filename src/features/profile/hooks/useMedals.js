import { useMutation, useQuery } from "@tanstack/react-query";
import { useIdempotentMutation } from "@shared/query";
import {
  awardMedal,
  deleteMedal,
  fetchMedals,
  revokeMedal,
  saveMedal,
} from "../services/medalRequests";
import { refreshProfiles } from "../services/profileCache";
import { MEDALS_KEY } from "../services/profileQueryKeys";

export function useMedals() {
  return useQuery({ queryKey: MEDALS_KEY, queryFn: fetchMedals, select: (list) => list.items });
}

export function useSaveMedal(medalId) {
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) => saveMedal(medalId, input, idempotencyKey),
    onSuccess: refreshProfiles,
    meta: { isErrorShownInline: true },
  });
}

export function useDeleteMedal() {
  return useMutation({ mutationFn: deleteMedal, onSuccess: refreshProfiles });
}

export function useAwardMedal() {
  return useMutation({
    mutationFn: awardMedal,
    onSuccess: refreshProfiles,
    meta: { isErrorShownInline: true },
  });
}

export function useRevokeMedal() {
  return useMutation({ mutationFn: revokeMedal, onSuccess: refreshProfiles });
}
