import MessageSquare from "lucide-react-native/icons/message-square";
import { memo } from "react";
import { View } from "react-native";
import { Icon, Nickname, PressableArea, Typography, UserAvatar } from "@shared/components";
import { formatAge, formatCount, formatNumber } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { useCurrentUser } from "@shared/session";
import { FollowButton } from "./FollowButton";
import { TopicMarks } from "./TopicMarks";

export const TopicRow = memo(function TopicRow({ topic, isSelected, onOpen }) {
  const isRead = useCurrentUser() !== null && !topic.isNew && topic.unreadCount === 0;
  const isLargeText = useIsLargeText();
  return (
    <View
      className={`flex-row items-center border-b border-borderSubtle pr-1 ${isSelected ? "bg-selectedRow" : "bg-transparent"}`}
    >
      <PressableArea
        aria-selected={isSelected}
        className="min-h-[72px] flex-1 flex-row items-center gap-3 py-3 pl-4"
        onPress={() => onOpen(topic)}
      >
        <UserAvatar user={topic.author} />
        <View className="flex-1 gap-0.5">
          <Typography
            variant={isRead ? "body" : "bodyBold"}
            tone={isRead ? "textSecondary" : "text"}
            numberOfLines={isLargeText ? undefined : 2}
          >
            {topic.title}
          </Typography>
          <View className="flex-row flex-wrap items-center gap-x-1">
            <Nickname
              user={topic.author}
              variant="metadata"
              tone="textMuted"
              numberOfLines={1}
              className="mr-1 max-w-full"
            />
            <Icon icon={MessageSquare} size={12} tone="textMuted" />
            <Typography
              variant="metadata"
              tone="textMuted"
              aria-label={formatCount(topic.replyCount, "reply", "replies")}
            >
              {formatNumber(topic.replyCount)}
            </Typography>
            <Typography variant="metadata" tone="textMuted">
              · {formatAge(topic.lastPostAt)}
            </Typography>
            {isLargeText && <TopicMarks topic={topic} />}
          </View>
        </View>
        {!isLargeText && <TopicMarks topic={topic} />}
      </PressableArea>
      <FollowButton topic={topic} />
    </View>
  );
});
