import { ActionButton, QueryBoundary, Screen, ScreenHeader } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useTournament } from "../hooks/useEsportQueries";
import { RecordSkeleton } from "./DetailSkeletons";
import { TournamentMatchesTab } from "./TournamentMatchesTab";
import { TournamentSummary } from "./TournamentSummary";

/** A tournament's summary and matches, as the hub's detail pane. */
export function TournamentPreview({ tournamentId }) {
  const header = (
    <ScreenHeader isCompact title="Tournament">
      <ActionButton
        isCompact
        label="Open tournament"
        className="mr-2"
        onPress={() => openScreen("Tournament", { tournamentId })}
      />
    </ScreenHeader>
  );
  return (
    <Screen glow="violet" header={header}>
      <QueryBoundary query={useTournament(tournamentId)} skeleton={<RecordSkeleton />}>
        {(tournament) => (
          <TournamentMatchesTab
            tournament={tournament}
            header={
              <TournamentSummary tournament={tournament} titleVariant="display" className="px-4" />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
