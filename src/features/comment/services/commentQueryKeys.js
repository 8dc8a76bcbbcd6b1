const COMMENT_KEY = ["comment"];

export const buildCommentListKey = ({ targetType, targetId }) => [
  ...COMMENT_KEY,
  "list",
  targetType,
  targetId,
];
export const buildCommentKey = (commentId) => [...COMMENT_KEY, "detail", commentId];
