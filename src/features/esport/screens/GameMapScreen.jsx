import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
import {
  Card,
  CardSkeleton,
  QueryBoundary,
  RefreshablePage,
  RowCard,
  Screen,
  ScreenHeader,
  SectionHeader,
  StaffButton,
  Typography,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { colors } from "@shared/theme/tokens";
import { MapArtwork } from "../components/MapArtwork";
import { TeamRow } from "../components/RecordRows";
import { ShareBar } from "../components/ShareBar";
import { StatisticTiles } from "../components/StatisticTiles";
import { useGameMap } from "../hooks/useEsportQueries";
import { formatPercent } from "../services/recordText";

export function GameMapScreen({ route }) {
  const { mapId } = route.params;
  const mapQuery = useGameMap(mapId);
  const header = (
    <ScreenHeader isCompact title="Map">
      <StaffButton
        icon={Pencil}
        label="Edit map"
        onPress={() => openScreen("GameMapEditor", { mapId })}
      />
    </ScreenHeader>
  );
  return (
    <Screen glow="violet" header={header}>
      <QueryBoundary query={mapQuery} skeleton={<CardSkeleton />}>
        {(detail) => (
          <RefreshablePage onRefresh={mapQuery.refetch}>
            <MapStatistics {...detail} />
          </RefreshablePage>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function MapStatistics({ map, playedCount, overtimeCount, ctRoundCount, tRoundCount, topTeams }) {
  const roundCount = ctRoundCount + tRoundCount;
  return (
    <>
      <MapArtwork artworkUrl={map.artworkUrl} className="min-h-48 rounded-hero px-4 py-3">
        <Typography role="heading" variant="display">
          {map.name}
        </Typography>
      </MapArtwork>
      <StatisticTiles
        statistics={[
          ["Times played", playedCount],
          ["Overtimes", overtimeCount],
        ]}
      />
      {roundCount > 0 && (
        <View>
          <SectionHeader title="Rounds won by side" />
          <Card className="gap-2 p-4">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Typography
                variant="score"
                tone="sideCt"
              >{`CT ${formatPercent(ctRoundCount, roundCount)}`}</Typography>
              <Typography
                variant="score"
                tone="sideT"
              >{`T ${formatPercent(tRoundCount, roundCount)}`}</Typography>
            </View>
            <ShareBar
              shares={[
                { count: ctRoundCount, color: colors.sideCt },
                { count: tRoundCount, color: colors.sideT },
              ]}
            />
          </Card>
        </View>
      )}
      {topTeams.length > 0 && (
        <View>
          <SectionHeader title="Most wins" />
          <RowCard>
            {topTeams.map((record) => (
              <TeamRow
                key={record.team.id}
                team={record.team}
                description={`Won ${record.winCount} of ${record.playedCount}`}
                detail={formatPercent(record.winCount, record.playedCount)}
                detailTone="text"
              />
            ))}
          </RowCard>
        </View>
      )}
    </>
  );
}
