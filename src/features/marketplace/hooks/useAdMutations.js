import { useMutation } from "@tanstack/react-query";
import { playHaptic } from "@shared/feedback";
import { openScreen } from "@shared/navigation";
import { queryClient, useIdempotentMutation } from "@shared/query";
import { buildAdKey } from "../services/marketplaceQueryKeys";
import {
  createAd,
  deleteAd,
  requestSellerFriendship,
  setAdStatus,
  updateAd,
} from "../services/marketplaceRequests";

/** Search results, conversations and friend requests show ads too. */
function invalidateAds() {
  queryClient.invalidateQueries();
}

function storeAd(ad) {
  playHaptic("success");
  queryClient.setQueryData(buildAdKey(ad.id), ad);
  invalidateAds();
}

/** Creates an ad when adId is undefined. */
export function useSaveAd(adId) {
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) =>
      adId ? updateAd(adId, input) : createAd(input, idempotencyKey),
    onSuccess: storeAd,
    meta: { isErrorShownInline: true },
  });
}

export function useSetAdStatus(adId) {
  return useMutation({ mutationFn: (status) => setAdStatus(adId, status), onSuccess: storeAd });
}

export function useDeleteAd() {
  return useMutation({ mutationFn: deleteAd, onSuccess: invalidateAds });
}

/** Asks the seller to be friends where needed, and opens their conversation with the ad in its draft. */
export function useMessageSeller() {
  return useMutation({
    mutationFn: requestSellerFriendship,
    onSuccess: (relationship, ad) =>
      openScreen("Conversation", { userId: ad.seller.id, adId: ad.id }),
    onSettled: invalidateAds,
  });
}
