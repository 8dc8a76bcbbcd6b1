import { memo } from "react";
import { View } from "react-native";
import { Icon, Nickname, PressableArea, Typography, UserAvatar } from "@shared/components";
import { formatAge } from "@shared/format";
import { getTypeDefinition } from "../services/notificationTypes";

export const NotificationRow = memo(function NotificationRow({ notification, onOpen }) {
  const { actor, createdAt, isRead, subject, type } = notification;
  const { icon, phrase } = getTypeDefinition(type);
  return (
    <PressableArea
      className={`min-h-[72px] flex-row items-center gap-3.5 px-4 pb-3 pt-4 ${isRead ? "bg-transparent" : "bg-cardBackground"}`}
      onPress={() => onOpen(notification)}
    >
      <NotificationSymbol actor={actor} icon={icon} />
      <View className="flex-1">
        <Typography tone={isRead ? "textSecondary" : "text"}>
          {actor && (
            <>
              <Nickname user={actor} />{" "}
            </>
          )}
          {phrase}
        </Typography>
        {Boolean(subject) && (
          <Typography variant="footnote" tone="textSecondary" numberOfLines={2}>
            {subject}
          </Typography>
        )}
        <Typography variant="metadata" tone={isRead ? "textMuted" : "textAccent"}>
          {formatAge(createdAt)}
        </Typography>
      </View>
      {!isRead && (
        <View accessible aria-label="Unread" className="size-2.5 rounded-full bg-textAccent" />
      )}
    </PressableArea>
  );
});

function NotificationSymbol({ actor, icon }) {
  if (!actor) {
    return (
      <View className="size-11 items-center justify-center rounded-full bg-accentTint">
        <Icon icon={icon} tone="textAccent" />
      </View>
    );
  }
  return (
    <View>
      <UserAvatar user={actor} size={44} />
      <View className="absolute -bottom-1 -right-1.5 size-6 items-center justify-center rounded-full border border-borderStrong bg-sheetBackground">
        <Icon icon={icon} size={13} tone="textAccent" />
      </View>
    </View>
  );
}
