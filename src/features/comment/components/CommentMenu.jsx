import Pencil from "lucide-react-native/icons/pencil";
import { ActionSheet } from "@shared/components";
import { buildCopyAction, buildDeleteAction, buildReportAction } from "@shared/menuActions";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { useDeleteComment } from "../hooks/useComments";

export function CommentMenu({ comment, ...sheetProps }) {
  const isOwnComment = useCurrentUser()?.id === comment.author.id;
  const { mutate: deleteComment } = useDeleteComment();

  const actions = [
    buildCopyAction(comment.plainText),
    isOwnComment && {
      icon: Pencil,
      label: "Edit comment",
      isWrite: true,
      onPress: () => openScreen("CommentEditor", { commentId: comment.id }),
    },
    isOwnComment &&
      buildDeleteAction({
        noun: "comment",
        message: "It is removed for everyone.",
        onConfirm: () => deleteComment(comment),
      }),
    !isOwnComment && buildReportAction("comment", comment.id),
  ];
  return (
    <ActionSheet
      title="Comment"
      subtitle={comment.author.username}
      actions={actions}
      {...sheetProps}
    />
  );
}
