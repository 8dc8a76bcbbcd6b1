import { View } from "react-native";
import { ListRow, UserAvatar } from "@shared/components";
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

export function TeamRow({ team, ...rowProps }) {
  return (
    <SelectableRow
      hasChevron
      leading={<TeamCrest team={team} size={36} />}
      label={team.name}
      onPress={() => openScreen("Team", { teamId: team.id })}
      {...rowProps}
    />
  );
}

export function PlayerRow({ player, ...rowProps }) {
  return (
    <SelectableRow
      leading={<PlayerAvatar player={player} size={36} />}
      label={player.nickname}
      onPress={() => openScreen("Player", { playerId: player.id })}
      {...rowProps}
    />
  );
}

function SelectableRow({ isSelected, ...rowProps }) {
  return (
    <View className={isSelected ? "bg-selectedRow" : "bg-transparent"}>
      <ListRow aria-selected={isSelected} {...rowProps} />
    </View>
  );
}
