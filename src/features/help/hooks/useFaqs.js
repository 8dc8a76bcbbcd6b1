import { useMutation, useQuery } from "@tanstack/react-query";
import { FORM_QUERY_OPTIONS } from "@shared/forms";
import { queryClient, useIdempotentMutation, usePaginatedQuery } from "@shared/query";
import { buildFaqKey, FAQ_LIST_KEY } from "../services/helpQueryKeys";
import { createFaq, deleteFaq, fetchFaq, fetchFaqPage, updateFaq } from "../services/helpRequests";

function invalidateFaqs() {
  queryClient.invalidateQueries({ queryKey: FAQ_LIST_KEY });
}

export function useFaqList() {
  return usePaginatedQuery({ queryKey: FAQ_LIST_KEY, fetchPage: fetchFaqPage });
}

export function useEditedFaq(faqId) {
  return useQuery({
    queryKey: buildFaqKey(faqId),
    queryFn: () => fetchFaq(faqId),
    ...FORM_QUERY_OPTIONS,
  });
}

/** Creates an entry when faqId is undefined. */
export function useSaveFaq(faqId) {
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) =>
      faqId ? updateFaq(faqId, input) : createFaq(input, idempotencyKey),
    onSuccess: invalidateFaqs,
    meta: { isErrorShownInline: true },
  });
}

export function useDeleteFaq() {
  return useMutation({ mutationFn: deleteFaq, onSuccess: invalidateFaqs });
}
