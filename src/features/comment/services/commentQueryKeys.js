const ROOT_KEY = "comment";

export function buildCommentListKey({ targetType, targetId }) {
  return [ROOT_KEY, "list", targetType, targetId];
}

export function buildCommentKey(commentId) {
  return [ROOT_KEY, "detail", commentId];
}
