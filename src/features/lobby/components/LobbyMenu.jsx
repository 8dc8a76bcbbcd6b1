import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { ActionSheet, IconButton } from "@shared/components";
import { useDisclosure } from "@shared/hooks";
import { useShareLink } from "@shared/links";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { useLobbyAction } from "../hooks/useLobbyMutations";
import { cancelLobby } from "../services/lobbyRequests";

export function LobbyMenu({ lobby: { id: lobbyId, title, host, status } }) {
  const menu = useDisclosure();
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
    !isHost && {
      icon: Flag,
      label: "Report",
      tone: "danger",
      isWrite: true,
      onPress: () => openScreen("Report", { targetType: "lobby", targetId: lobbyId }),
    },
  ];
  return (
    <>
      <IconButton icon={Ellipsis} label="Lobby actions" onPress={menu.onOpen} />
      <ActionSheet {...menu} title={title} actions={actions} />
    </>
  );
}
