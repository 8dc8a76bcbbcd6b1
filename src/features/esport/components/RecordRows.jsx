import { View } from "react-native";
import { ListRow, Typography, UserAvatar } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { TeamCrest } from "./TeamCrest";

export function PlayerAvatar({ player, size }) {
  return (
    <UserAvatar
      user={{ username: player.nickname, avatarUrl: player.user?.avatarUrl }}
      size={size}
    />
  );
}

/** `position` is the team's place or seed in a table. */
export function TeamRow({ team, position, ...rowProps }) {
  const isLargeText = useIsLargeText();
  const leading = (
    <View className={`items-center ${isLargeText ? "" : "flex-row gap-2"}`}>
      {position !== undefined && (
        <Typography variant="score" tone="textSecondary" className="min-w-5 text-center">
          {position}
        </Typography>
      )}
      <TeamCrest team={team} size={36} />
    </View>
  );
  return (
    <RecordRow
      hasChevron={position === undefined}
      leading={leading}
      name={team.name}
      onPress={() => openScreen("Team", { teamId: team.id })}
      {...rowProps}
    />
  );
}

export function PlayerRow({ player, ...rowProps }) {
  return (
    <RecordRow
      leading={<PlayerAvatar player={player} size={36} />}
      name={player.nickname}
      onPress={() => openScreen("Player", { playerId: player.id })}
      {...rowProps}
    />
  );
}

function RecordRow({ name, isSelected, ...rowProps }) {
  return (
    <View className={isSelected ? "bg-selectedRow" : "bg-transparent"}>
      <ListRow
        aria-selected={isSelected}
        label={<Typography variant="bodyBold">{name}</Typography>}
        {...rowProps}
      />
    </View>
  );
}
