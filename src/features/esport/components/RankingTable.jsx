import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { View } from "react-native";
import { Icon, PressableArea, RowCard, Typography } from "@shared/components";
import { formatNumber } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { useIsNarrowPane } from "../hooks/useIsNarrowPane";
import { FormDots } from "./FormDots";
import { TeamCrest } from "./TeamCrest";

export function RankingTable({ entries, selectedId, onOpen }) {
  const isLargeText = useIsLargeText();
  const hasFormColumn = !useIsNarrowPane() && !isLargeText;
  return (
    <View className="gap-2">
      {!isLargeText && (
        <View aria-hidden className="flex-row gap-2 px-3.5 pt-1">
          <Typography variant="overline" tone="textMuted" className="w-14">
            Rank
          </Typography>
          <Typography variant="overline" tone="textMuted" className="flex-1">
            Team
          </Typography>
          {hasFormColumn && (
            <Typography variant="overline" tone="textMuted" className="w-14">
              Last 5
            </Typography>
          )}
          <Typography variant="overline" tone="textMuted">
            Rating
          </Typography>
        </View>
      )}
      <RowCard>
        {entries.map((entry) => (
          <RankingRow
            key={entry.team.id}
            entry={entry}
            hasFormColumn={hasFormColumn}
            isSelected={entry.team.id === selectedId}
            onPress={() => onOpen(entry.team.id)}
          />
        ))}
      </RowCard>
    </View>
  );
}

function RankingRow({ entry, hasFormColumn, isSelected, onPress }) {
  const isLargeText = useIsLargeText();
  return (
    <PressableArea
      aria-selected={isSelected}
      className={`min-h-[50px] flex-row items-center gap-2 px-3 py-2 ${isSelected ? "bg-selectedRow" : "bg-transparent"}`}
      onPress={onPress}
    >
      <View
        className={`min-w-14 items-center ${isLargeText ? "" : "flex-row justify-between pr-1"}`}
      >
        <Typography variant="score">{entry.position}</Typography>
        <Movement {...entry} />
      </View>
      <TeamCrest team={entry.team} />
      <View className={`flex-1 ${isLargeText ? "" : "flex-row items-center gap-2"}`}>
        <Typography variant="bodyBold" className={isLargeText ? "" : "flex-1"} numberOfLines={2}>
          {entry.team.name}
        </Typography>
        {hasFormColumn && <FormDots results={entry.recentForm} />}
        <Typography variant="score" className={isLargeText ? "" : "min-w-11 text-right"}>
          {formatNumber(entry.rating)}
        </Typography>
      </View>
    </PressableArea>
  );
}

function Movement({ position, previousPosition }) {
  if (!previousPosition) {
    return (
      <Typography variant="badge" tone="gold">
        New
      </Typography>
    );
  }
  const distance = Math.abs(previousPosition - position);
  if (distance === 0) {
    return (
      <Typography aria-label="No change" variant="metadata" tone="textMuted" className="px-1.5">
        –
      </Typography>
    );
  }
  const [icon, tone, direction] =
    position < previousPosition ? [ArrowUp, "textAccent", "Up"] : [ArrowDown, "danger", "Down"];
  return (
    <View accessible aria-label={`${direction} ${distance}`} className="flex-row items-center">
      <Icon icon={icon} size={12} tone={tone} />
      <Typography variant="badge" tone={tone}>
        {distance}
      </Typography>
    </View>
  );
}
