import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Radio from "lucide-react-native/icons/radio";
import {
  ActionButton,
  CardSkeleton,
  EmptyPlaceholder,
  QueryBoundary,
  RefreshablePage,
  Screen,
  ScreenHeader,
  StaffBoundary,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { MapScoreCard } from "../components/MapScoreCard";
import { RoundControls } from "../components/RoundControls";
import { useLiveScoreEdit } from "../hooks/useEsportMutations";
import { useMatch } from "../hooks/useMatchQueries";
import { setMatchStatus } from "../services/esportRequests";
import { isMatchOver } from "../services/matchState";
import { formatEventName, formatPairing } from "../services/matchText";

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
  const isOver = isMatchOver(match);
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
      title={formatPairing(match)}
      message={
        isOver ? `This match is ${match.status}.` : "Starting the match locks everyone’s picks."
      }
      action={isOver ? undefined : startAction}
    />
  );
}
