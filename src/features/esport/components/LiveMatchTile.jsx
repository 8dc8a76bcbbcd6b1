import { useState } from "react";
import { View } from "react-native";
import { Card, Glow, LiveDot, Typography } from "@shared/components";
import { joinDetails } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useRealtimeEvent } from "@shared/realtime";
import { mergeMatchUpdate } from "../services/esportCache";
import { describeCurrentMap, summarizeMatch } from "../services/matchText";
import { getTeamColor } from "../services/teams";
import { TeamCrest } from "./TeamCrest";

function describeTile(match) {
  const { caption } = summarizeMatch(match);
  if (match.status !== "live") {
    return { caption, scores: [match.scoreA, match.scoreB] };
  }
  const { roundsA, roundsB } = describeCurrentMap(match);
  const mapNumber = match.completedMapCount + (match.isDecided ? 0 : 1);
  const mapLabel = match.bestOf === 1 ? match.maps[0]?.mapName : `Map ${mapNumber}`;
  return { caption: joinDetails(mapLabel, caption), scores: [roundsA, roundsB] };
}

/** A tile for a horizontal list. It applies match:update itself, so match may come from any query. */
export function LiveMatchTile({ match: loadedMatch }) {
  const [latestScore, setLatestScore] = useState(loadedMatch);
  useRealtimeEvent("match:update", ({ score }) => {
    if (score.id === loadedMatch.id) setLatestScore(score);
  });
  const match = mergeMatchUpdate(loadedMatch, latestScore);
  const { caption, scores } = describeTile(match);
  return (
    <Card
      className={`gap-0.5 px-3 py-2.5 ${useIsLargeText() ? "w-64" : "w-[168px]"}`}
      onPress={() => openScreen("Match", { matchId: match.id })}
    >
      <Glow color={getTeamColor(match.teamA)} x="0%" y="10%" radius={130} opacity={0.4} />
      <View className="flex-row items-center gap-1.5 pb-0.5">
        {match.status === "live" && <LiveDot />}
        <Typography variant="metadata" tone="textSecondary" numberOfLines={1} className="shrink">
          {caption}
        </Typography>
      </View>
      {[match.teamA, match.teamB].map((team, index) => (
        <View key={team.id} className="flex-row items-center gap-2">
          <TeamCrest team={team} size={22} />
          <Typography variant="label" numberOfLines={1} className="flex-1">
            {team.name}
          </Typography>
          <Typography
            variant="score"
            tone={scores[index] < Math.max(...scores) ? "textMuted" : "text"}
          >
            {scores[index]}
          </Typography>
        </View>
      ))}
    </Card>
  );
}
