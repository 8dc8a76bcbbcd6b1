import { useMutation, useQuery } from "@tanstack/react-query";
import { FORM_QUERY_OPTIONS } from "@shared/forms";
import { mapPageItems, queryClient, usePaginatedQuery } from "@shared/query";
import { buildCommentKey, buildCommentListKey } from "../services/commentQueryKeys";
import {
  deleteComment,
  fetchComment,
  fetchCommentPage,
  updateComment,
} from "../services/commentRequests";

export function useCommentList(target) {
  return usePaginatedQuery({
    queryKey: buildCommentListKey(target),
    fetchPage: (after) => fetchCommentPage(target, after),
  });
}

export function useEditedComment(commentId) {
  return useQuery({
    queryKey: buildCommentKey(commentId),
    queryFn: () => fetchComment(commentId),
    ...FORM_QUERY_OPTIONS,
  });
}

export function useUpdateComment(commentId) {
  return useMutation({
    mutationFn: ({ body }) => updateComment(commentId, body),
    onSuccess: (comment) =>
      queryClient.setQueryData(buildCommentListKey(comment), (data) =>
        mapPageItems(data, (item) => (item.id === commentId ? comment : item)),
      ),
    meta: { isErrorShownInline: true },
  });
}

export function useDeleteComment() {
  return useMutation({
    mutationFn: (comment) => deleteComment(comment.id),
    onSuccess: (result, comment) =>
      queryClient.invalidateQueries({ queryKey: buildCommentListKey(comment) }),
  });
}
