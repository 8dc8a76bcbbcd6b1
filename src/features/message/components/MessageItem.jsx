import { memo } from "react";
import { View } from "react-native";
import { Typography } from "@shared/components";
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
      {isFirstUnread && (
        <View className="flex-row items-center gap-3 pb-3 pt-1">
          <View className="h-px flex-1 bg-accent" />
          <Typography variant="overline" tone="textAccent">
            New messages
          </Typography>
          <View className="h-px flex-1 bg-accent" />
        </View>
      )}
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
