import { useMutation } from "@tanstack/react-query";
import { deleteDraft, deleteSentDraft, getDraft, saveDraft, useDraft } from "@shared/drafts";
import { playHaptic } from "@shared/feedback";
import { queryClient } from "@shared/query";
import { buildCommentListKey } from "../services/commentQueryKeys";
import { createComment } from "../services/commentRequests";

/** The stored draft of a new comment on target. It is deleted once the server has the comment. */
export function useCommentDraft(target, onSent) {
  const draftKey = `comment:${target.targetType}:${target.targetId}`;
  const body = useDraft(draftKey)?.body ?? "";

  const { mutate, error, isPending, reset } = useMutation({
    mutationFn: (draft) => createComment({ ...target, body: draft.body }, draft.idempotencyKey),
    async onSuccess(comment, sentDraft) {
      deleteSentDraft(draftKey, sentDraft.idempotencyKey);
      playHaptic("success");
      await queryClient.invalidateQueries({ queryKey: buildCommentListKey(target) });
      onSent();
    },
    meta: { isErrorShownInline: true },
  });

  function changeBody(newBody) {
    if (error) reset();
    return newBody === "" ? deleteDraft(draftKey) : saveDraft(draftKey, { body: newBody });
  }

  return { body, error, isPending, changeBody, sendDraft: () => mutate(getDraft(draftKey)) };
}
