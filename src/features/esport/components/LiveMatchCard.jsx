import { View } from "react-native";
import { Card, StatusBadge, Typography } from "@shared/components";
import { describeCurrentMap, formatEventName, summarizeMatch } from "../services/matchText";
import { LargeScore } from "./LargeScore";
import { Scoreboard } from "./Scoreboard";
import { SelectionOutline } from "./SelectionOutline";
import { TeamGlows } from "./TeamGlows";

export function LiveMatchCard({ match, isSelected, onOpen }) {
  const { title, roundsA, roundsB } = describeCurrentMap(match);
  return (
    <Card
      aria-selected={isSelected}
      className="gap-3 px-3.5 pb-5 pt-3.5"
      onPress={() => onOpen(match.id)}
    >
      <TeamGlows match={match} y="50%" radius={220} />
      {isSelected && <SelectionOutline />}
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusBadge variant="live" label="Live" />
        <Typography variant="label" className="shrink grow">
          {formatEventName(match)}
        </Typography>
        <Typography variant="metadata" tone="textSecondary">
          Best of {match.bestOf}
        </Typography>
      </View>
      <Scoreboard match={match}>
        <Typography variant="metadata" tone="textSecondary" className="text-center">
          {title}
        </Typography>
        <LargeScore scoreA={roundsA} scoreB={roundsB} />
        <Typography variant="metadata" tone="textSecondary">
          {summarizeMatch(match).caption}
        </Typography>
      </Scoreboard>
    </Card>
  );
}
