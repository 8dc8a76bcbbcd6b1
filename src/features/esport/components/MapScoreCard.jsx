import { View } from "react-native";
import { Card, PressableArea, Typography } from "@shared/components";
import { joinDetails } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useGameMapList } from "../hooks/useEsportQueries";
import { useIsNarrowPane } from "../hooks/useIsNarrowPane";
import { countRounds } from "../services/matchState";
import { MapArtwork } from "./MapArtwork";
import { TeamCrest } from "./TeamCrest";

const PERIOD_HEADINGS = ["1st", "2nd", "OT"];
const SIDE_TONES = { ct: "sideCt", t: "sideT" };
const OPPOSITE_SIDES = { ct: "t", t: "ct" };

function describeProgress(match, index) {
  const [roundsA, roundsB] = countRounds(match.maps[index]);
  const playedCount = roundsA + roundsB;
  if (match.status === "live" && !match.isDecided && index === match.completedMapCount) {
    return { isCurrent: true, caption: `Round ${playedCount + 1}` };
  }
  const hasOvertime = playedCount > 2 * match.maps[index].roundsPerHalf;
  const isSkipped = playedCount === 0 && match.status === "finished";
  return {
    isCurrent: false,
    caption: isSkipped ? "Not played" : joinDetails(`Map ${index + 1}`, hasOvertime && "OT"),
  };
}

/** Both halves and the overtime of the map at index. A half's score has the colour of the side that the team played. */
export function MapScoreCard({ match, index }) {
  const map = match.maps[index];
  const isLargeText = useIsLargeText();
  const isArtworkNarrow = useIsNarrowPane() && !isLargeText;
  const gameMap = useGameMapList().data?.find(({ name }) => name === map.mapName);
  const { isCurrent, caption } = describeProgress(match, index);
  return (
    <Card className={isLargeText ? "" : "flex-row"}>
      <MapArtwork
        artworkUrl={gameMap?.artworkUrl}
        className={`min-h-24 p-2 ${isLargeText ? "" : "w-[28%]"}`}
      >
        <Typography variant={isArtworkNarrow ? "label" : "score"} numberOfLines={2}>
          {map.mapName || "To be named"}
        </Typography>
        <Typography variant="metadata" tone={isCurrent ? "danger" : "text"}>
          {caption}
        </Typography>
        {gameMap && (
          <PressableArea
            aria-label={`${gameMap.name} statistics`}
            className="absolute inset-0 active:bg-scrim"
            onPress={() => openScreen("GameMap", { mapId: gameMap.id })}
          />
        )}
      </MapArtwork>
      <View className={`justify-center gap-1 px-3 py-2 ${isLargeText ? "" : "flex-1"}`}>
        <View aria-hidden className="flex-row">
          <View className={isLargeText ? "w-6" : "flex-[1.7]"} />
          {PERIOD_HEADINGS.map((heading) => (
            <Typography
              key={heading}
              variant="overline"
              tone="textMuted"
              className="flex-1 text-center"
            >
              {heading}
            </Typography>
          ))}
          <Typography variant="overline" tone="textMuted" className="flex-[1.6] text-right">
            Total
          </Typography>
        </View>
        <TeamScores map={map} team={match.teamA} teamIndex={0} startingSide={map.startingSideA} />
        <TeamScores
          map={map}
          team={match.teamB}
          teamIndex={1}
          startingSide={OPPOSITE_SIDES[map.startingSideA]}
        />
      </View>
      {isCurrent && (
        <View className="pointer-events-none absolute inset-0 rounded-[15px] border border-danger" />
      )}
    </Card>
  );
}

function TeamScores({ map, team, teamIndex, startingSide }) {
  const isLargeText = useIsLargeText();
  const totals = countRounds(map);
  const periods = [
    { name: "first half", scores: [map.h1A, map.h1B], side: startingSide },
    { name: "second half", scores: [map.h2A, map.h2B], side: OPPOSITE_SIDES[startingSide] },
    { name: "overtime", scores: [map.overtimeA, map.overtimeB] },
  ].map(({ scores, ...period }) => ({
    ...period,
    score: scores[teamIndex],
    isPlayed: scores[0] + scores[1] > 0,
  }));
  const periodLabels = periods
    .filter(({ isPlayed }) => isPlayed)
    .map(({ name, side, score }) =>
      side ? `${name} ${score} as ${side.toUpperCase()}` : `${name} ${score}`,
    );

  return (
    <View
      accessible
      aria-label={[team.name, ...periodLabels, `total ${totals[teamIndex]}`].join(", ")}
      className="flex-row items-center"
    >
      <View className={`flex-row items-center gap-1.5 ${isLargeText ? "w-6" : "flex-[1.7]"}`}>
        <TeamCrest team={team} size={20} />
        {!isLargeText && (
          <Typography variant="label" numberOfLines={1} className="shrink">
            {team.tag}
          </Typography>
        )}
      </View>
      {periods.map(({ name, side, score, isPlayed }) => (
        <Typography
          key={name}
          variant="bodyBold"
          tone={isPlayed ? SIDE_TONES[side] : "textMuted"}
          className="flex-1 text-center"
        >
          {isPlayed ? score : "–"}
        </Typography>
      ))}
      <Typography
        variant="headline"
        tone={totals[teamIndex] < totals[1 - teamIndex] ? "textMuted" : "text"}
        className="flex-[1.6] text-right"
      >
        {periodLabels.length > 0 ? totals[teamIndex] : "–"}
      </Typography>
    </View>
  );
}
