import { View } from "react-native";
import { PressableArea, Typography } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { useIsNarrowPane } from "../hooks/useIsNarrowPane";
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
      <TeamName team={match.teamA} hasLost={match.winner === "b"} isMirrored />
      <View className="min-w-[76px] items-center">
        <Typography variant="score">{summary.headline}</Typography>
        <Typography variant="metadata" tone={match.status === "live" ? "danger" : "textMuted"}>
          {caption ?? summary.caption}
        </Typography>
      </View>
      <TeamName team={match.teamB} hasLost={match.winner === "a"} />
    </PressableArea>
  );
}

function selectTeamLayout({ isLargeText, isNarrowPane, isMirrored }) {
  if (isLargeText) return { layout: "flex-row gap-2", alignment: "text-left" };
  if (isNarrowPane) return { layout: "flex-1 gap-0.5", alignment: "text-center" };
  return isMirrored
    ? { layout: "flex-1 flex-row-reverse gap-2", alignment: "text-right" }
    : { layout: "flex-1 flex-row gap-2", alignment: "text-left" };
}

function TeamName({ team, hasLost, isMirrored }) {
  const isLargeText = useIsLargeText();
  const isNarrowPane = useIsNarrowPane();
  const { layout, alignment } = selectTeamLayout({ isLargeText, isNarrowPane, isMirrored });
  return (
    <View className={`items-center ${layout}`}>
      <TeamCrest team={team} />
      <Typography
        variant="label"
        tone={hasLost ? "textMuted" : "text"}
        className={`min-w-0 shrink ${alignment}`}
        numberOfLines={2}
      >
        {team.name}
      </Typography>
    </View>
  );
}
