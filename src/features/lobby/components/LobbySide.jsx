import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import {
  Card,
  Icon,
  Nickname,
  PressableArea,
  StatusBadge,
  Typography,
  UserAvatar,
} from "@shared/components";
import { joinDetails } from "@shared/format";
import { useIsOffline } from "@shared/http";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { useJoinLobby } from "../hooks/useLobbyMutations";
import { findWinningSide, listSidePlayers, SIDE_NAMES } from "../services/sides";

const SIDE_STYLES = {
  a: { tone: "sideCt", border: "border-sideCt" },
  b: { tone: "sideT", border: "border-sideT" },
};
const SLOT_LAYOUT = "min-h-[66px] flex-row items-center gap-2.5 px-2.5 py-2";
const FREE_SLOT_LAYOUT = `${SLOT_LAYOUT} rounded-card border border-dashed border-borderStrong`;

export function LobbySide({ lobby, side }) {
  const players = listSidePlayers(lobby, side);
  const slotCount = lobby.slots / 2;
  const freeSlotCount = lobby.acceptsJoins ? slotCount - players.length : 0;
  const { tone, border } = SIDE_STYLES[side];
  return (
    <View className="gap-2">
      <View className={`flex-row items-center justify-between border-b-2 pb-1 ${border}`}>
        <Typography role="heading" variant="score" tone={tone}>
          {SIDE_NAMES[side]}
        </Typography>
        {findWinningSide(lobby) === side ? (
          <StatusBadge variant="gold" label="Won" />
        ) : (
          <Typography variant="metadata" tone="textSecondary">
            {players.length}/{slotCount}
          </Typography>
        )}
      </View>
      {players.map(({ user }) => (
        <TakenSlot key={user.id} user={user} isHost={user.id === lobby.host.id} />
      ))}
      {Array.from({ length: freeSlotCount }, (_, index) => (
        <FreeSlot key={index} lobby={lobby} side={side} />
      ))}
    </View>
  );
}

function TakenSlot({ user, isHost }) {
  const isOwnSlot = useCurrentUser()?.id === user.id;
  const caption = joinDetails(isOwnSlot && "You", isHost && "Host") || user.team?.name;
  return (
    <Card
      className={SLOT_LAYOUT}
      onPress={user.isDeleted ? undefined : () => openScreen("UserDetail", { userId: user.id })}
    >
      <UserAvatar user={user} size={36} />
      <View className="flex-1">
        <Nickname user={user} variant="label" numberOfLines={2} />
        {Boolean(caption) && (
          <Typography
            variant="metadata"
            tone={isOwnSlot ? "textAccent" : "textMuted"}
            numberOfLines={1}
          >
            {caption}
          </Typography>
        )}
      </View>
    </Card>
  );
}

function FreeSlot({ lobby, side }) {
  const { mutate: joinSide, isPending } = useJoinLobby(lobby.id);
  const tone = useIsOffline() ? "textMuted" : "textAccent";
  if (lobby.ownSide === side) {
    return (
      <View className={`${FREE_SLOT_LAYOUT} justify-center`}>
        <Typography variant="footnote" tone="textMuted">
          Open slot
        </Typography>
      </View>
    );
  }
  const label = lobby.ownSide ? "Switch side" : "Take this slot";
  return (
    <PressableArea
      isWrite
      aria-label={`${label}, ${SIDE_NAMES[side]}`}
      className={FREE_SLOT_LAYOUT}
      disabled={isPending}
      onPress={() => joinSide(side)}
    >
      <View className="size-9 items-center justify-center rounded-full bg-accentTint">
        <Icon icon={Plus} size={18} tone={tone} />
      </View>
      <Typography variant="label" tone={tone} className="flex-1">
        {label}
      </Typography>
    </PressableArea>
  );
}
