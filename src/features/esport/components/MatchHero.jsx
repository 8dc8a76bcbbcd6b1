import { View } from "react-native";
import { PressableArea, StatusBadge, Typography } from "@shared/components";
import { formatDateTime } from "@shared/format";
import { useNow } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { summarizeMatch } from "../services/matchText";
import { LargeScore } from "./LargeScore";
import { Scoreboard } from "./Scoreboard";

const CLOCK_INTERVAL_MS = 10_000;

export function MatchHero({ match, rankA, rankB }) {
  const { headline, caption } = summarizeMatch(match, useNow(CLOCK_INTERVAL_MS));
  const isLive = match.status === "live";
  const hasScore = isLive || (match.status === "finished" && !match.forfeitedBy);
  return (
    <View className="px-4 pt-3">
      <Scoreboard
        isLinked
        match={match}
        captions={[rankA, rankB].map((rank) => rank && `Rank ${rank}`)}
      >
        {hasScore ? (
          <LargeScore scoreA={match.scoreA} scoreB={match.scoreB} />
        ) : (
          <Typography variant="display" className="pb-1">
            {headline}
          </Typography>
        )}
        <StatusBadge variant={isLive ? "live" : "neutral"} label={isLive ? "Live" : caption} />
      </Scoreboard>
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-3">
        <Typography variant="metadata" tone="textSecondary">
          {formatDateTime(match.startsAt)}
        </Typography>
        {match.tournament && (
          <PressableArea
            className="min-h-11 justify-center"
            onPress={() => openScreen("Tournament", { tournamentId: match.tournament.id })}
          >
            <Typography variant="label" tone="textAccent">
              View tournament
            </Typography>
          </PressableArea>
        )}
      </View>
    </View>
  );
}
