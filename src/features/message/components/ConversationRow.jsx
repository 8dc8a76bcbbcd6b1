import { isToday } from "date-fns/isToday";
import { View } from "react-native";
import { Nickname, PressableArea, Typography, UnreadCount, UserAvatar } from "@shared/components";
import { formatDay, formatTime } from "@shared/format";

/** A row of the inbox or of the search results. Children are the text under the name. */
export function ConversationRow({
  user,
  sentAt,
  unreadCount = 0,
  isSelected,
  children,
  ...pressableProps
}) {
  return (
    <PressableArea
      aria-selected={isSelected}
      className={`min-h-[78px] flex-row items-center gap-3 px-4 pb-3 pt-[18px] ${isSelected ? "bg-selectedRow" : "bg-transparent"}`}
      {...pressableProps}
    >
      <UserAvatar user={user} size={48} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Nickname user={user} className="max-w-full" />
          <Typography variant="metadata" tone={unreadCount > 0 ? "textAccent" : "textMuted"}>
            {isToday(sentAt) ? formatTime(sentAt) : formatDay(sentAt)}
          </Typography>
        </View>
        <View className="min-h-[22px] flex-row items-center gap-2">
          <View className="flex-1">{children}</View>
          <UnreadCount count={unreadCount} />
        </View>
      </View>
    </PressableArea>
  );
}
