import { useMutation } from "@tanstack/react-query";
import { playHaptic } from "@shared/feedback";
import { queryClient, useIdempotentMutation } from "@shared/query";
import { SHOP_ITEMS_KEY } from "../services/shopQueryKeys";
import { buyItem, grantPoints, saveShopItem, setItemEquipped } from "../services/shopRequests";

/** Hats, gold nicknames and balances are part of every feature's data. Resolves when the shop is current. */
function refreshAllQueries() {
  queryClient.invalidateQueries();
  return queryClient.refetchQueries({ queryKey: SHOP_ITEMS_KEY }, { cancelRefetch: false });
}

export function useBuyItem() {
  return useIdempotentMutation({
    mutationFn: buyItem,
    onSuccess: () => {
      playHaptic("success");
      return refreshAllQueries();
    },
    onError: () => {
      playHaptic("error");
      // The price, the balance or the ownership may have changed.
      refreshAllQueries();
    },
    meta: { isErrorShownInline: true },
  });
}

export function useToggleEquipped() {
  return useMutation({
    mutationFn: (item) => setItemEquipped(item.id, !item.isEquipped),
    onSuccess: refreshAllQueries,
  });
}

export function useSaveShopItem(itemId) {
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) => saveShopItem(itemId, input, idempotencyKey),
    onSuccess: refreshAllQueries,
    meta: { isErrorShownInline: true },
  });
}

export function useGrantPoints(userId) {
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) => grantPoints(userId, input, idempotencyKey),
    onSuccess: refreshAllQueries,
    meta: { isErrorShownInline: true },
  });
}
