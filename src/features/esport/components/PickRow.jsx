import { View } from "react-native";
import { PressableArea, StatusBadge, Typography } from "@shared/components";
import { formatAward, isPickOpen } from "../services/picks";
import { PickForm } from "./PickForm";

/** What a list shows of the user's pick, under a MatchRow. */
export function PickRow({ match, now, onOpen }) {
  const prediction = match.ownPrediction;
  const isOpen = isPickOpen(match, now);
  if (isOpen && match.bestOf > 1) {
    return <PickForm match={match} className="border-t border-borderSubtle" />;
  }
  if (!isOpen && !prediction) {
    return null;
  }
  const Container = isOpen ? PressableArea : View;
  const award = prediction && formatAward(prediction);
  return (
    <Container
      className={`flex-row flex-wrap content-center items-center justify-center gap-x-2 px-3 ${isOpen ? "-mt-2 min-h-11" : "pb-2.5"}`}
      onPress={isOpen ? () => onOpen(match.id) : undefined}
    >
      {prediction && (
        <Typography
          variant="metadata"
          tone="textSecondary"
        >{`Your pick ${prediction.pickA}:${prediction.pickB}`}</Typography>
      )}
      {award && (
        <StatusBadge label={award} variant={prediction.pointsAwarded > 0 ? "gold" : "neutral"} />
      )}
      {isOpen && (
        <Typography variant="label" tone="textAccent">
          {prediction ? "Change" : "Predict the score"}
        </Typography>
      )}
    </Container>
  );
}
