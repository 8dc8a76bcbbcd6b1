import Ban from "lucide-react-native/icons/ban";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { ActionMenu } from "@shared/components";
import { useShareLink } from "@shared/links";
import { buildReportAction } from "@shared/menuActions";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { useLobbyAction } from "../hooks/useLobbyMutations";
import { cancelLobby } from "../services/lobbyRequests";

export function LobbyMenu({ lobby: { id: lobbyId, title, host, status } }) {
  const shareLink = useShareLink();
  const { runAction } = useLobbyAction();
  const isHost = useCurrentUser()?.id === host.id;
  const isEditable = isHost && status === "open";
  const confirmCancellation = () =>
    runAction(() => cancelLobby(lobbyId), {
      title: "Cancel this lobby?",
      message: "Everyone who joined is told.",
      confirmLabel: "Call it off",
      cancelLabel: "Keep it",
    });
  const actions = [
    {
      icon: Share,
      label: "Share",
      onPress: () => shareLink({ title, path: `lobbies/${lobbyId}` }),
    },
    isEditable && {
      icon: Pencil,
      label: "Edit details",
      isWrite: true,
      onPress: () => openScreen("LobbyEditor", { lobbyId }),
    },
    isHost &&
      status === "finished" && {
        icon: Pencil,
        label: "Correct result",
        isWrite: true,
        onPress: () => openScreen("LobbyResult", { lobbyId }),
      },
    isEditable && {
      icon: Ban,
      label: "Cancel lobby",
      tone: "danger",
      isWrite: true,
      onPress: confirmCancellation,
    },
    !isHost && buildReportAction("lobby", lobbyId),
  ];
  return <ActionMenu label="Lobby options" title={title} actions={actions} />;
}
