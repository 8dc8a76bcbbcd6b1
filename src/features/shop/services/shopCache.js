import { queryClient } from "@shared/query";
import { SHOP_ITEMS_KEY } from "./shopQueryKeys";

/** Hats, gold nicknames and balances are part of every feature's data. Resolves when the shop is current. */
export function invalidateAllQueries() {
  queryClient.invalidateQueries();
  return queryClient.refetchQueries({ queryKey: SHOP_ITEMS_KEY }, { cancelRefetch: false });
}
