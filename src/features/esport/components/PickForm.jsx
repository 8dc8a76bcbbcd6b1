import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";
import { ActionButton, IconButton, PressableArea, TileGrid, Typography } from "@shared/components";
import { useIsOffline } from "@shared/http";
import { usePick } from "../hooks/usePredictions";
import { formatScore } from "../services/matchText";
import {
  buildMapPick,
  getOutcomeLabels,
  getPickedWinner,
  listSeriesScores,
} from "../services/picks";

const MAX_COLUMN_COUNT = 4;
const MAX_LOSER_ROUNDS = 60;

export function PickForm({ match, className = "" }) {
  const Fields = match.bestOf === 1 ? MapPickFields : SeriesPickButtons;
  return (
    <View className={`gap-2.5 p-3 ${className}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography variant="label">Predict the result</Typography>
        <Typography variant="metadata" tone="textMuted">
          Exact score 3 pts · Winner 1 pt
        </Typography>
      </View>
      {match.ownPrediction?.isVoid && (
        <Typography variant="footnote" tone="gold">
          The match has changed, so your earlier pick is void. Pick again.
        </Typography>
      )}
      <Fields match={match} />
    </View>
  );
}

function ChoiceButton({ label, variant, isSelected, ...pressableProps }) {
  const unselectedTone = useIsOffline() ? "textMuted" : "text";
  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      className={`min-h-11 grow items-center justify-center rounded-control px-2 py-1 ${isSelected ? "bg-inverse" : "bg-controlBackground"}`}
      {...pressableProps}
    >
      <Typography
        variant={variant}
        tone={isSelected ? "onInverse" : unselectedTone}
        className="text-center"
      >
        {label}
      </Typography>
    </PressableArea>
  );
}

function SeriesPickButtons({ match }) {
  const { pick, isPending, savePick } = usePick(match);
  const scores = listSeriesScores(match.bestOf);
  return (
    <TileGrid columnCount={scores.length > MAX_COLUMN_COUNT ? scores.length / 2 : scores.length}>
      {scores.map(([pickA, pickB]) => (
        <ChoiceButton
          key={`${pickA}:${pickB}`}
          isWrite
          variant="score"
          label={formatScore(pickA, pickB)}
          aria-label={`${match.teamA.name} ${pickA}, ${match.teamB.name} ${pickB}`}
          disabled={isPending}
          isSelected={pick?.pickA === pickA && pick.pickB === pickB}
          onPress={() => savePick(pickA, pickB)}
        />
      ))}
    </TileGrid>
  );
}

/** The user chooses the winner and the loser's rounds, which together fix a possible score. */
function MapPickFields({ match }) {
  const { pick, isPending, savePick } = usePick(match);
  const [changes, setChanges] = useState({});
  const {
    winner = pick && getPickedWinner(pick),
    loserRounds = pick ? Math.min(pick.pickA, pick.pickB) : Math.floor(0.75 * match.roundsPerHalf),
  } = changes;
  const outcomes = match.allowsDraw ? ["a", "draw", "b"] : ["a", "b"];
  const [pickA, pickB] = buildMapPick(match, winner, loserRounds);
  const isSaved = !isPending && pick?.pickA === pickA && pick.pickB === pickB;

  return (
    <>
      <TileGrid columnCount={outcomes.length}>
        {outcomes.map((outcome) => (
          <ChoiceButton
            key={outcome}
            variant="label"
            label={getOutcomeLabels(match)[outcome]}
            isSelected={winner === outcome}
            onPress={() => setChanges({ winner: outcome, loserRounds })}
          />
        ))}
      </TileGrid>
      {winner && (
        <>
          <View className="flex-row items-center justify-center gap-4">
            <IconButton
              icon={Minus}
              label="One round fewer for the loser"
              surface="control"
              disabled={winner === "draw" || loserRounds === 0}
              onPress={() => setChanges({ winner, loserRounds: loserRounds - 1 })}
            />
            <Typography
              accessibilityLiveRegion="polite"
              variant="display"
              className="min-w-24 text-center"
            >
              {formatScore(pickA, pickB)}
            </Typography>
            <IconButton
              icon={Plus}
              label="One round more for the loser"
              surface="control"
              disabled={winner === "draw" || loserRounds >= MAX_LOSER_ROUNDS}
              onPress={() => setChanges({ winner, loserRounds: loserRounds + 1 })}
            />
          </View>
          <ActionButton
            isWrite
            variant="confirm"
            label={isSaved ? "Pick saved" : "Save pick"}
            disabled={isSaved}
            isLoading={isPending}
            onPress={() => savePick(pickA, pickB)}
          />
        </>
      )}
    </>
  );
}
