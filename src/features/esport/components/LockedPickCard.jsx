import Lock from "lucide-react-native/icons/lock";
import { useEffect } from "react";
import { View } from "react-native";
import { Card, Icon, Typography } from "@shared/components";
import { formatCount } from "@shared/format";
import { refreshCurrentUser } from "@shared/session";
import { usePredictionSplit } from "../hooks/usePredictions";
import { formatScore } from "../services/matchText";
import { formatAward, getOutcomeLabels, getPickedWinner } from "../services/picks";
import { formatPercent } from "../services/recordText";
import { OutcomeBar } from "./OutcomeBar";

/** The read-only form of a pick, with the community's split. */
export function LockedPickCard({ match }) {
  const prediction = match.ownPrediction;
  const pointsAwarded = prediction?.pointsAwarded ?? null;

  useEffect(() => {
    if (pointsAwarded !== null) refreshCurrentUser();
  }, [pointsAwarded]);

  return (
    <Card isInverse className="gap-2.5 p-3.5">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {prediction && (
          <Typography variant="display" tone="onInverse">
            {formatScore(prediction.pickA, prediction.pickB)}
          </Typography>
        )}
        <View className="shrink grow">
          <Typography variant="bodyBold" tone="onInverse">
            {prediction
              ? `Your pick: ${getOutcomeLabels(match)[getPickedWinner(prediction)]}`
              : "Community picks"}
          </Typography>
          {prediction && (
            <Typography
              variant="label"
              tone={pointsAwarded === 0 || prediction.isVoid ? "onInverseMuted" : "onInverseAccent"}
            >
              {formatAward(prediction) ?? "Waiting for the result"}
            </Typography>
          )}
        </View>
        <View className="flex-row items-center gap-1">
          <Icon icon={Lock} size={14} tone="onInverseMuted" />
          <Typography variant="metadata" tone="onInverseMuted">
            Locked
          </Typography>
        </View>
      </View>
      {/* The key reloads the split once the server, too, has locked the picks. */}
      <CommunitySplit key={match.acceptsPicks} match={match} />
    </Card>
  );
}

function CommunitySplit({ match }) {
  const split = usePredictionSplit(match.id).data;
  if (!split) {
    return null;
  }
  const { countA, countB, drawCount } = split;
  const pickCount = countA + countB + drawCount;
  if (pickCount === 0) {
    return (
      !match.acceptsPicks && (
        <Typography variant="metadata" tone="onInverseMuted">
          No picks count for this match
        </Typography>
      )
    );
  }
  return (
    <>
      <OutcomeBar match={match} {...split} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Typography
          variant="metadata"
          tone="onInverse"
        >{`${formatPercent(countA, pickCount)} ${match.teamA.name}`}</Typography>
        <Typography variant="metadata" tone="onInverseMuted">
          {formatCount(pickCount, "pick")}
        </Typography>
        <Typography
          variant="metadata"
          tone="onInverse"
        >{`${match.teamB.name} ${formatPercent(countB, pickCount)}`}</Typography>
      </View>
    </>
  );
}
