import { View } from "react-native";
import { Card, PressableArea, Typography } from "@shared/components";
import { formatNumber, joinDetails } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useIsNarrowPane } from "../hooks/useIsNarrowPane";
import { RatingChart } from "./RatingChart";
import { PlayerAvatar } from "./RecordRows";
import { SelectionOutline } from "./SelectionOutline";
import { TeamCrest } from "./TeamCrest";

function describeLead({ previousPosition, recentForm }) {
  if (previousPosition > 1) {
    return `Up ${previousPosition - 1}`;
  }
  return (
    recentForm.length > 0 &&
    `Won ${recentForm.filter((result) => result === "win").length} of last ${recentForm.length}`
  );
}

export function RankingLeaderCard({ entry, lineup = [], history = [], isSelected, onPress }) {
  const isLargeText = useIsLargeText();
  const isNarrowRow = useIsNarrowPane() && !isLargeText;
  const players = lineup
    .filter(({ role }) => role === "captain" || role === "player")
    .map(({ player }) => player);
  return (
    <Card isInverse className="px-3.5">
      {isSelected && <SelectionOutline />}
      <PressableArea
        aria-selected={isSelected}
        className={`items-center gap-3 py-3.5 ${isLargeText ? "" : "flex-row"}`}
        onPress={onPress}
      >
        <TeamCrest team={entry.team} size={56} />
        <View className={isLargeText ? "items-center" : "flex-1"}>
          <Typography
            variant="overline"
            tone="onInverseAccent"
            className={isLargeText ? "text-center" : ""}
          >
            {joinDetails("No. 1", describeLead(entry))}
          </Typography>
          <Typography variant={isNarrowRow ? "headline" : "display"} tone="onInverse">
            {entry.team.name}
          </Typography>
        </View>
        <View className="items-end gap-1">
          <View className="w-[68px]">
            <RatingChart history={history} height={22} tone="onInverseAccent" />
          </View>
          <Typography variant="display" tone="onInverse">
            {formatNumber(entry.rating)}
          </Typography>
        </View>
      </PressableArea>
      {players.length > 0 && (
        <View className="flex-row flex-wrap justify-center gap-y-2 border-t border-textSecondary py-2.5">
          {players.map((player) => (
            <PressableArea
              key={player.id}
              className={`items-center gap-1 ${isLargeText ? "w-1/2" : "w-1/5"}`}
              onPress={() => openScreen("Player", { playerId: player.id })}
            >
              <PlayerAvatar player={player} size={32} />
              <Typography variant="metadata" tone="onInverse" numberOfLines={1}>
                {player.nickname}
              </Typography>
            </PressableArea>
          ))}
        </View>
      )}
    </Card>
  );
}
