import {
  CardSkeleton,
  QueryBoundary,
  RefreshablePage,
  Screen,
  ScreenHeader,
  TileGrid,
} from "@shared/components";
import { useNow } from "@shared/hooks";
import { LobbyFooter } from "../components/LobbyFooter";
import { LobbyHero } from "../components/LobbyHero";
import { LobbyMenu } from "../components/LobbyMenu";
import { LobbySide } from "../components/LobbySide";
import { LobbyServerCard } from "../components/LobbyServerCard";
import { SlotMeter } from "../components/SlotMeter";
import { useLobby } from "../hooks/useLobbyQueries";

const CLOCK_INTERVAL_MS = 5000;

export function LobbyScreen({ route }) {
  const lobbyQuery = useLobby(route.params.lobbyId);
  const lobby = lobbyQuery.data;
  const header = (
    <ScreenHeader
      isCompact
      title={lobby?.title ?? "Lobby"}
      subtitle={lobby && `Hosted by ${lobby.host.username}`}
    >
      {lobby && <LobbyMenu lobby={lobby} />}
    </ScreenHeader>
  );
  return (
    <Screen glow="violet" header={header}>
      <QueryBoundary query={lobbyQuery} skeleton={<CardSkeleton />}>
        <LobbyDetails lobby={lobby} onRefresh={lobbyQuery.refetch} />
      </QueryBoundary>
    </Screen>
  );
}

function LobbyDetails({ lobby, onRefresh }) {
  const now = useNow(CLOCK_INTERVAL_MS);
  return (
    <>
      <RefreshablePage onRefresh={onRefresh}>
        <LobbyHero lobby={lobby} now={now} />
        {lobby.server && <LobbyServerCard server={lobby.server} />}
        {lobby.status === "open" && <SlotMeter lobby={lobby} />}
        <TileGrid columnCount={2}>
          <LobbySide lobby={lobby} side="a" />
          <LobbySide lobby={lobby} side="b" />
        </TileGrid>
      </RefreshablePage>
      <LobbyFooter lobby={lobby} now={now} />
    </>
  );
}
