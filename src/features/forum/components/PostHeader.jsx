import { View } from "react-native";
import { Typography, UserIdentity } from "@shared/components";
import { formatDateTime, joinDetails } from "@shared/format";

export function PostHeader({ post, isAuthorLinked = true }) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <UserIdentity
        user={post.author}
        detail={joinDetails(formatDateTime(post.createdAt), post.editedAt && "Edited")}
        isLinked={isAuthorLinked}
      />
      <Typography variant="metadata" tone="textMuted">
        #{post.postNumber}
      </Typography>
    </View>
  );
}
