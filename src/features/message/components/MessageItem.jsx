import { memo } from "react";
import { View } from "react-native";
import { Typography, UnreadDivider } from "@shared/components";
import { formatDay, formatTime } from "@shared/format";
import { MarkupBody } from "@shared/markup";
import { MessageBubble } from "./MessageBubble";

export const MessageItem = memo(function MessageItem({
  message,
  otherUsername,
  isFirstOfDay,
  isFirstUnread,
  isLastOfGroup,
  isHighlighted,
  onOpenMenu,
}) {
  const { adId, bodyNodes, createdAt, images, isOwn } = message;
  return (
    <View className="px-4 pb-1">
      {isFirstOfDay && (
        <Typography role="heading" variant="overline" tone="textMuted" className="py-3 text-center">
          {formatDay(createdAt)}
        </Typography>
      )}
      {isFirstUnread && <UnreadDivider label="New messages" className="mb-2" />}
      <MessageBubble
        key={message.id}
        isOwn={isOwn}
        isHighlighted={isHighlighted}
        images={images}
        adId={adId}
        onLongPress={() => onOpenMenu(message)}
      >
        {bodyNodes.length > 0 && <MarkupBody nodes={bodyNodes} />}
      </MessageBubble>
      {isLastOfGroup && (
        <Typography
          aria-label={`Sent by ${isOwn ? "you" : otherUsername} at ${formatTime(createdAt)}`}
          variant="metadata"
          tone="textMuted"
          className={`px-1 pb-1 pt-0.5 ${isOwn ? "self-end" : "self-start"}`}
        >
          {formatTime(createdAt)}
        </Typography>
      )}
    </View>
  );
});
