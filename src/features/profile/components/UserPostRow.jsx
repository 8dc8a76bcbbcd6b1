import { PressableArea, Typography } from "@shared/components";
import { formatDateTime, joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";

export function UserPostRow({ item: post }) {
  return (
    <PressableArea
      className="gap-1 border-b border-borderSubtle px-4 py-3.5"
      onPress={() => openScreen("Thread", { topicId: post.topicId, postNumber: post.postNumber })}
    >
      <Typography variant="bodyBold" numberOfLines={2}>
        {post.topicTitle}
      </Typography>
      {Boolean(post.excerpt) && (
        <Typography tone="textSecondary" numberOfLines={3}>
          {post.excerpt}
        </Typography>
      )}
      <Typography variant="metadata" tone="textMuted">
        {joinDetails(`#${post.postNumber}`, formatDateTime(post.createdAt))}
      </Typography>
    </PressableArea>
  );
}
