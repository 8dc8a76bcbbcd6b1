import MapIcon from "lucide-react-native/icons/map";
import { Card, StaffListScreen, Typography } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { MapArtwork } from "../components/MapArtwork";
import { useGameMapList } from "../hooks/useEsportQueries";

export function GameMapListScreen() {
  return (
    <StaffListScreen
      title="Maps"
      glow="violet"
      query={useGameMapList()}
      emptyState={{
        icon: MapIcon,
        title: "No maps yet",
        message: "They appear here once the editors add them.",
      }}
      skeletonClassName="h-40"
      addLabel="New map"
      renderItem={({ item }) => <GameMapCard gameMap={item} />}
      onAdd={() => openScreen("GameMapEditor")}
    />
  );
}

function GameMapCard({ gameMap }) {
  return (
    <Card className="mx-4 my-1.5" onPress={() => openScreen("GameMap", { mapId: gameMap.id })}>
      <MapArtwork artworkUrl={gameMap.artworkUrl} className="min-h-40 px-4 py-3">
        <Typography variant="display">{gameMap.name}</Typography>
      </MapArtwork>
    </Card>
  );
}
