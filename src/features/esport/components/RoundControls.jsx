import Undo2 from "lucide-react-native/icons/undo-2";
import { View } from "react-native";
import { ActionButton, Card, confirmAction, Glow, TileGrid, Typography } from "@shared/components";
import { joinDetails } from "@shared/format";
import { useLiveScoreEdit } from "../hooks/useEsportMutations";
import { addRound, setMatchStatus, undoRound } from "../services/esportRequests";
import { describeCurrentMap } from "../services/matchText";
import { getTeamColor } from "../services/teams";
import { AnimatedScore } from "./LargeScore";
import { TeamCrest } from "./TeamCrest";

export function RoundControls({ match }) {
  const { mutate: editMatch, isPending } = useLiveScoreEdit();
  const { title, period, roundsA, roundsB } = describeCurrentMap(match);
  const buttonProps = { isDecided: match.isDecided, disabled: isPending || match.isDecided };

  async function finishMatch() {
    const isConfirmed = await confirmAction({
      title: `Finish at ${match.scoreA}:${match.scoreB}?`,
      message: "The result is published and picks earn their points.",
      confirmLabel: "Finish",
      isDestructive: false,
    });
    if (isConfirmed) editMatch(() => setMatchStatus(match, "finished"));
  }

  return (
    <>
      <View className="items-center">
        <Typography role="heading" variant="headline">
          {title}
        </Typography>
        <Typography variant="footnote" tone="textSecondary">
          {joinDetails(period, match.bestOf > 1 && `Series ${match.scoreA}:${match.scoreB}`)}
        </Typography>
      </View>
      <TileGrid columnCount={2}>
        <RoundButton
          team={match.teamA}
          roundCount={roundsA}
          onPress={() => editMatch(() => addRound(match, "a"))}
          {...buttonProps}
        />
        <RoundButton
          team={match.teamB}
          roundCount={roundsB}
          onPress={() => editMatch(() => addRound(match, "b"))}
          {...buttonProps}
        />
      </TileGrid>
      <ActionButton
        isWrite
        variant="secondary"
        icon={Undo2}
        label="Undo last round"
        disabled={isPending || !match.canUndoRound}
        onPress={() => editMatch(() => undoRound(match))}
      />
      {match.isDecided && (
        <ActionButton
          isWrite
          variant="confirm"
          label="Finish match"
          disabled={isPending}
          onPress={finishMatch}
        />
      )}
    </>
  );
}

function RoundButton({ team, roundCount, isDecided, ...pressableProps }) {
  return (
    <Card
      isWrite
      aria-label={`Round to ${team.name}`}
      aria-valuetext={String(roundCount)}
      className="grow items-center gap-1 px-2 py-4"
      {...pressableProps}
    >
      <Glow color={getTeamColor(team)} x="50%" y="20%" radius={180} opacity={0.42} />
      <TeamCrest team={team} size={48} />
      <Typography variant="bodyBold" className="text-center">
        {team.name}
      </Typography>
      <AnimatedScore value={roundCount} />
      <Typography variant="label" tone={isDecided ? "textMuted" : "textAccent"}>
        {isDecided ? "Final score" : "+1 round"}
      </Typography>
    </Card>
  );
}
