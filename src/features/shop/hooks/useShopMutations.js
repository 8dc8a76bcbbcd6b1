import { useMutation } from "@tanstack/react-query";
import { playHaptic } from "@shared/feedback";
import { useIdempotentMutation } from "@shared/query";
import { invalidateAllQueries } from "../services/shopCache";
import { buyItem, grantPoints, saveShopItem, setItemEquipped } from "../services/shopRequests";

export function useBuyItem() {
  return useIdempotentMutation({
    mutationFn: buyItem,
    onSuccess: () => {
      playHaptic("success");
      return invalidateAllQueries();
    },
    onError: () => {
      playHaptic("error");
      // The price, the balance or the ownership may have changed.
      invalidateAllQueries();
    },
    meta: { isErrorShownInline: true },
  });
}

export function useToggleEquipped() {
  return useMutation({
    mutationFn: (item) => setItemEquipped(item.id, !item.isEquipped),
    onSuccess: invalidateAllQueries,
  });
}

export function useSaveShopItem(itemId) {
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) => saveShopItem(itemId, input, idempotencyKey),
    onSuccess: invalidateAllQueries,
    meta: { isErrorShownInline: true },
  });
}

export function useGrantPoints(userId) {
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) => grantPoints(userId, input, idempotencyKey),
    onSuccess: invalidateAllQueries,
    meta: { isErrorShownInline: true },
  });
}
