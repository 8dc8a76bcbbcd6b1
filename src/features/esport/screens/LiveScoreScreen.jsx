import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Radio from "lucide-react-native/icons/radio";
import Undo2 from "lucide-react-native/icons/undo-2";
import { View } from "react-native";
import {
  ActionButton,
  Card,
  CardSkeleton,
  confirmAction,
  EmptyPlaceholder,
  Glow,
  QueryBoundary,
  RefreshablePage,
  Screen,
  ScreenHeader,
  StaffBoundary,
  TileGrid,
  Typography,
} from "@shared/components";
import { joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { MapScoreCard } from "../components/MapScoreCard";
import { AnimatedScore } from "../components/Scoreboard";
import { TeamCrest } from "../components/TeamCrest";
import { getTeamColor } from "../components/TeamGlows";
import { useLiveScoreEdit } from "../hooks/useEsportMutations";
import { useMatch } from "../hooks/useMatchQueries";
import { addRound, setMatchStatus, undoRound } from "../services/esportRequests";
import { describeCurrentMap, formatEventName } from "../services/matchText";

export function LiveScoreScreen({ route }) {
  const { matchId } = route.params;
  const matchQuery = useMatch(matchId);
  const subtitle = matchQuery.data && formatEventName(matchQuery.data.match);
  return (
    <Screen glow="red" header={<ScreenHeader isCompact title="Live score" subtitle={subtitle} />}>
      <StaffBoundary>
        <QueryBoundary query={matchQuery} skeleton={<CardSkeleton />}>
          {({ match }) => (
            <RefreshablePage onRefresh={matchQuery.refetch}>
              {match.status === "live" ? (
                <RoundControls match={match} />
              ) : (
                <StartPrompt match={match} />
              )}
              {match.maps.map((map, index) => (
                <MapScoreCard key={index} match={match} index={index} />
              ))}
              <ActionButton
                isWrite
                variant="outline"
                icon={ClipboardList}
                label="Edit maps and scores"
                onPress={() => openScreen("ResultEditor", { matchId })}
              />
            </RefreshablePage>
          )}
        </QueryBoundary>
      </StaffBoundary>
    </Screen>
  );
}

function StartPrompt({ match }) {
  const { mutate: editMatch, isPending } = useLiveScoreEdit();
  const isOver = ["finished", "cancelled"].includes(match.status);
  const startAction = {
    label: "Start match",
    isWrite: true,
    isLoading: isPending,
    onPress: () => editMatch(() => setMatchStatus(match, "live")),
  };
  return (
    <EmptyPlaceholder
      isCompact
      icon={Radio}
      title={`${match.teamA.name} vs ${match.teamB.name}`}
      message={
        isOver ? `This match is ${match.status}.` : "Starting the match locks everyone’s picks."
      }
      action={isOver ? undefined : startAction}
    />
  );
}

function RoundControls({ match }) {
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
