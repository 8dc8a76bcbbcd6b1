import Swords from "lucide-react-native/icons/swords";
import { View } from "react-native";
import { formatScore } from "@features/esport";
import {
  CardSkeleton,
  PaginatedList,
  QueryBoundary,
  StatusBadge,
  Typography,
} from "@shared/components";
import { formatDateTime, joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { useLobbyList } from "../hooks/useLobbyQueries";
import { ArtworkCard } from "./ArtworkCard";
import { SlotMeter } from "./SlotMeter";

export function LobbyList({ filter, emptyState }) {
  const lobbiesQuery = useLobbyList(filter);
  return (
    <QueryBoundary query={lobbiesQuery} skeleton={<CardSkeleton />}>
      <PaginatedList
        query={lobbiesQuery}
        emptyState={{ icon: Swords, ...emptyState }}
        ListHeaderComponent={<View className="h-3.5" />}
        renderItem={({ item }) => <LobbyCard lobby={item} />}
      />
    </QueryBoundary>
  );
}

function LobbyCard({ lobby }) {
  const { id: lobbyId, title, game, mapName, host, startsAt, ownSide, score } = lobby;
  return (
    <View className="px-4 pb-2.5">
      <ArtworkCard
        lobby={lobby}
        artworkClassName="w-[28%]"
        onPress={() => openScreen("Lobby", { lobbyId })}
      >
        <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-2">
          <Typography variant="overline" tone="textSecondary">
            {formatDateTime(startsAt)}
          </Typography>
          {ownSide && <StatusBadge label={score ? "Played" : "Joined"} />}
        </View>
        <Typography variant="headline" numberOfLines={3}>
          {title}
        </Typography>
        <Typography variant="metadata" tone="textMuted" className="pb-2">
          {joinDetails(game, mapName, host.username)}
        </Typography>
        {score ? (
          <Typography variant="score" tone="gold">
            {formatScore(score.scoreA, score.scoreB)}
          </Typography>
        ) : (
          <SlotMeter lobby={lobby} />
        )}
      </ArtworkCard>
    </View>
  );
}
