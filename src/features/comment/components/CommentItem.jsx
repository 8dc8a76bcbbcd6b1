import Ellipsis from "lucide-react-native/icons/ellipsis";
import { View } from "react-native";
import { IconButton, UserIdentity } from "@shared/components";
import { formatDateTime, joinDetails } from "@shared/format";
import { MarkupBody } from "@shared/markup";

export function CommentItem({ comment, onOpenMenu }) {
  return (
    <View className="gap-1 border-b border-borderSubtle px-4 pb-3.5 pt-3">
      <View className="-mr-2.5 flex-row items-center justify-between">
        <UserIdentity
          user={comment.author}
          avatarSize={36}
          detail={joinDetails(formatDateTime(comment.createdAt), comment.editedAt && "Edited")}
        />
        <IconButton
          icon={Ellipsis}
          label={`Actions for the comment by ${comment.author.username}`}
          tone="textMuted"
          onPress={() => onOpenMenu(comment)}
        />
      </View>
      <MarkupBody key={comment.id} nodes={comment.bodyNodes} />
    </View>
  );
}
