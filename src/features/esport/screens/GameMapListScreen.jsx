import MapIcon from "lucide-react-native/icons/map";
import Plus from "lucide-react-native/icons/plus";
import {
  Card,
  CardSkeleton,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Typography,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { EditButton } from "../components/EditButton";
import { MapArtwork } from "../components/MapArtwork";
import { useGameMapList } from "../hooks/useEsportQueries";

export function GameMapListScreen() {
  const mapsQuery = useGameMapList();
  const header = (
    <ScreenHeader title="Maps">
      <EditButton icon={Plus} label="New map" onPress={() => openScreen("GameMapEditor")} />
    </ScreenHeader>
  );
  return (
    <Screen glow="violet" header={header}>
      <QueryBoundary query={mapsQuery} skeleton={<CardSkeleton />}>
        <PaginatedList
          query={mapsQuery}
          emptyState={{
            icon: MapIcon,
            title: "No maps yet",
            message: "They appear here once the editors add them.",
          }}
          renderItem={({ item }) => (
            <Card className="mx-4 my-1.5" onPress={() => openScreen("GameMap", { mapId: item.id })}>
              <MapArtwork artworkUrl={item.artworkUrl} className="min-h-40 px-4 py-3">
                <Typography variant="display">{item.name}</Typography>
              </MapArtwork>
            </Card>
          )}
        />
      </QueryBoundary>
    </Screen>
  );
}
