import ListOrdered from "lucide-react-native/icons/list-ordered";
import { View } from "react-native";
import { EmptyPlaceholder, ListRow, RowCard, SectionHeader } from "@shared/components";
import { formatMonth, formatNumber, joinDetails } from "@shared/format";
import { formatPercent } from "../services/recordText";
import { RatingChart } from "./RatingChart";
import { RatioRow } from "./RatioRow";

export function TeamStatisticsTab({ mapRecords, rankingHistory }) {
  if (mapRecords.length === 0 && rankingHistory.length === 0) {
    return (
      <EmptyPlaceholder
        isCompact
        icon={ListOrdered}
        title="No statistics yet"
        message="They start with the team’s first result."
      />
    );
  }
  return (
    <>
      {mapRecords.length > 0 && (
        <View>
          <SectionHeader title="Win rate by map" />
          <RowCard>
            {mapRecords.map(({ mapName, winCount, playedCount }) => (
              <RatioRow
                key={mapName}
                label={mapName}
                detail={joinDetails(
                  `Won ${winCount} of ${playedCount}`,
                  formatPercent(winCount, playedCount),
                )}
                count={winCount}
                total={playedCount}
              />
            ))}
          </RowCard>
        </View>
      )}
      {rankingHistory.length > 0 && (
        <View>
          <SectionHeader title={joinDetails("Ranking history", rankingHistory[0].region)} />
          <RowCard>
            {rankingHistory.length > 1 && (
              <View className="py-4">
                <RatingChart history={rankingHistory} height={88} tone="textAccent" />
              </View>
            )}
            {[...rankingHistory].reverse().map(({ period, position, rating }) => (
              <ListRow
                key={period}
                label={formatMonth(period)}
                detail={joinDetails(`No. ${position}`, formatNumber(rating))}
                detailTone="textSecondary"
              />
            ))}
          </RowCard>
        </View>
      )}
    </>
  );
}
