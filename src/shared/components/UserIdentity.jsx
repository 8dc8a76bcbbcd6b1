import { View } from "react-native";
import { openScreen } from "../navigation";
import { TeamBadge } from "./Badges";
import { PressableArea } from "./PressableArea";
import { Typography } from "./Typography";
import { UserAvatar } from "./UserAvatar";

/** A username, in gold when its user owns the gold nickname. */
export function Nickname({ user, variant = "bodyBold", tone = "text", ...textProps }) {
  return (
    <Typography variant={variant} tone={user.goldNick ? "gold" : tone} {...textProps}>
      {user.username}
    </Typography>
  );
}

/** Avatar, nickname, team and a line of `detail`. A press opens the profile, unless `isLinked` is false. */
export function UserIdentity({ user, detail, avatarSize = 40, isLinked = true, className = "" }) {
  const Container = isLinked && !user.isDeleted ? PressableArea : View;
  return (
    <Container
      className={`min-h-11 shrink flex-row items-center gap-3 ${className}`}
      onPress={() => openScreen("UserDetail", { userId: user.id })}
    >
      <UserAvatar user={user} size={avatarSize} />
      <View className="shrink">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Nickname user={user} className="max-w-full" />
          {user.team && <TeamBadge team={user.team} />}
        </View>
        {Boolean(detail) && (
          <Typography variant="metadata" tone="textMuted">
            {detail}
          </Typography>
        )}
      </View>
    </Container>
  );
}
