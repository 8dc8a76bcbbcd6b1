import Server from "lucide-react-native/icons/server";
import { StaffListScreen } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useResourceList } from "@shared/query";
import { GameServerCard } from "../components/GameServerCard";
import { useStatusPolling } from "../hooks/useStatusPolling";
import { GAME_SERVERS } from "../services/catalogResources";

export function GameServerListScreen() {
  return (
    <StaffListScreen
      title="Servers"
      glow="teal"
      query={useResourceList(GAME_SERVERS, {}, useStatusPolling())}
      emptyState={{
        icon: Server,
        title: "No servers yet",
        message: "The community’s game servers will be listed here.",
      }}
      skeletonClassName="h-[142px]"
      addLabel="New server"
      renderItem={({ item }) => <GameServerCard gameServer={item} />}
      onAdd={() => openScreen("GameServerEditor")}
    />
  );
}
