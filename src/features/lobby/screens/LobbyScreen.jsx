import {
  QueryBoundary,
  RefreshablePage,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  TileGrid,
} from "@shared/components";
import { useNow } from "@shared/hooks";
import { LobbyFooter } from "../components/LobbyFooter";
import { LobbyHero } from "../components/LobbyHero";
import { LobbyMenu } from "../components/LobbyMenu";
import { LobbyServerCard } from "../components/LobbyServerCard";
import { LobbySide } from "../components/LobbySide";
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
      <QueryBoundary query={lobbyQuery} skeleton={<LobbySkeleton />}>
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

function LobbySkeleton() {
  return (
    <Skeleton className="gap-14 px-4 pt-3">
      <SkeletonBlock className="h-40 rounded-card" />
      <TileGrid columnCount={2}>
        {Array.from({ length: 10 }, (_, index) => (
          <SkeletonBlock key={index} className="h-[66px] rounded-card" />
        ))}
      </TileGrid>
    </Skeleton>
  );
}
