import { View } from "react-native";
import { PressableArea, Typography } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { summarizeMatch } from "../services/matchText";
import { TeamCrest } from "./TeamCrest";

/** `caption` replaces the line under the score. `now` is needed for a scheduled match only. */
export function MatchRow({ match, now, caption, isSelected, onOpen }) {
  const isLargeText = useIsLargeText();
  const summary = summarizeMatch(match, now);
  return (
    <PressableArea
      aria-selected={isSelected}
      className={`min-h-14 items-center gap-1 px-3 py-2 ${isLargeText ? "" : "flex-row"} ${isSelected ? "bg-selectedRow" : "bg-transparent"}`}
      onPress={() => onOpen(match.id)}
    >
      <TeamName
        team={match.teamA}
        hasLost={match.winner === "b"}
        className={isLargeText ? "flex-row" : "flex-1 flex-row-reverse"}
      />
      <View className="min-w-[76px] items-center">
        <Typography variant="score">{summary.headline}</Typography>
        <Typography variant="metadata" tone={match.status === "live" ? "danger" : "textMuted"}>
          {caption ?? summary.caption}
        </Typography>
      </View>
      <TeamName
        team={match.teamB}
        hasLost={match.winner === "a"}
        className={isLargeText ? "flex-row" : "flex-1 flex-row"}
      />
    </PressableArea>
  );
}

function TeamName({ team, hasLost, className }) {
  return (
    <View className={`items-center gap-2 ${className}`}>
      <TeamCrest team={team} />
      <Typography
        variant="label"
        tone={hasLost ? "textMuted" : "text"}
        className="shrink"
        numberOfLines={2}
      >
        {team.name}
      </Typography>
    </View>
  );
}
