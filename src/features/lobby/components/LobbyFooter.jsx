import Swords from "lucide-react-native/icons/swords";
import { View } from "react-native";
import { ActionButton, Typography } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { useJoinLobby, useLobbyAction } from "../hooks/useLobbyMutations";
import { leaveLobby } from "../services/lobbyRequests";
import { findSmallerSide, SIDE_NAMES } from "../services/sides";

const LATE_LEAVE_WINDOW_MS = 15 * 60 * 1000;
const LATE_LEAVE_NOTICE = "Leaving in the last 15 minutes goes on your record.";
const LATE_LEAVE_CONFIRMATION = {
  title: "Leave this late?",
  message: LATE_LEAVE_NOTICE,
  confirmLabel: "Leave",
  cancelLabel: "Stay",
};

/** The user's main action in a lobby. It renders nothing when there is none. */
export function LobbyFooter({ lobby, now }) {
  const isHost = useCurrentUser()?.id === lobby.host.id;
  const { runAction, isPending } = useLobbyAction();
  const joinMutation = useJoinLobby(lobby.id);
  const remainingMs = Date.parse(lobby.startsAt) - now;

  if (lobby.status !== "open") {
    return null;
  }
  if (isHost) {
    return remainingMs > 0 ? (
      <FooterAction
        variant="secondary"
        label="Edit lobby"
        onPress={() => openScreen("LobbyEditor", { lobbyId: lobby.id })}
      />
    ) : (
      <FooterAction
        label="Record result"
        onPress={() => openScreen("LobbyResult", { lobbyId: lobby.id })}
      />
    );
  }
  if (lobby.ownSide) {
    const confirmation = remainingMs <= LATE_LEAVE_WINDOW_MS && LATE_LEAVE_CONFIRMATION;
    return (
      <FooterAction
        variant="destructive"
        label="Leave lobby"
        notice={LATE_LEAVE_NOTICE}
        isLoading={isPending}
        onPress={() => runAction(() => leaveLobby(lobby.id), confirmation)}
      />
    );
  }
  if (!lobby.acceptsJoins) {
    return null;
  }
  if (lobby.players.length >= lobby.slots) {
    return <FooterAction disabled label="This lobby is full" />;
  }
  const side = findSmallerSide(lobby);
  return (
    <FooterAction
      variant="confirm"
      icon={Swords}
      label={`Join ${SIDE_NAMES[side]}`}
      notice={LATE_LEAVE_NOTICE}
      isLoading={joinMutation.isPending}
      onPress={() => joinMutation.mutate(side)}
    />
  );
}

/** With large text, the notice would cover the slots, and is left to the confirmation. */
function FooterAction({ notice, ...buttonProps }) {
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-2 border-t border-borderSubtle px-4 pb-2 pt-3">
      <ActionButton isWrite {...buttonProps} />
      {Boolean(notice) && !isLargeText && (
        <Typography variant="metadata" tone="textMuted" className="text-center">
          {notice}
        </Typography>
      )}
    </View>
  );
}
