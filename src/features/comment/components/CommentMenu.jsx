import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { ActionSheet, confirmAction } from "@shared/components";
import { copyText } from "@shared/feedback";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { useDeleteComment } from "../hooks/useComments";

export function CommentMenu({ comment, ...sheetProps }) {
  const isOwnComment = useCurrentUser()?.id === comment.author.id;
  const { mutate: deleteComment } = useDeleteComment();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: "Delete this comment?",
      message: "It is removed for everyone.",
      confirmLabel: "Delete",
    });
    if (isConfirmed) deleteComment(comment);
  }

  const actions = [
    comment.plainText !== "" && {
      icon: Copy,
      label: "Copy text",
      onPress: () => copyText(comment.plainText),
    },
    isOwnComment && {
      icon: Pencil,
      label: "Edit comment",
      isWrite: true,
      onPress: () => openScreen("CommentEditor", { commentId: comment.id }),
    },
    isOwnComment && {
      icon: Trash,
      label: "Delete comment",
      tone: "danger",
      isWrite: true,
      onPress: confirmDeletion,
    },
    !isOwnComment && {
      icon: Flag,
      label: "Report",
      tone: "danger",
      isWrite: true,
      onPress: () => openScreen("Report", { targetType: "comment", targetId: comment.id }),
    },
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
