import { useMutation } from "@tanstack/react-query";
import { queryClient, useIdempotentMutation } from "@shared/query";
import { FORUM_KEY } from "../services/forumQueryKeys";
import { deleteSection, saveSection, updateTopic } from "../services/forumRequests";

function invalidateForum() {
  queryClient.invalidateQueries({ queryKey: FORUM_KEY });
}

const FORM_OPTIONS = { onSuccess: invalidateForum, meta: { isErrorShownInline: true } };

export function useUpdateTopic(topicId) {
  return useMutation({ mutationFn: (input) => updateTopic(topicId, input), ...FORM_OPTIONS });
}

export function useSaveSection(sectionId) {
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) => saveSection(sectionId, input, idempotencyKey),
    ...FORM_OPTIONS,
  });
}

export function useDeleteSection() {
  return useMutation({ mutationFn: deleteSection, onSuccess: invalidateForum });
}
