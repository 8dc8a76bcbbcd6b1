import UsersRound from "lucide-react-native/icons/users-round";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { invalidateEsportQueries, TeamRow, useEsportAction } from "@features/esport";
import {
  EmptyPlaceholder,
  IconButton,
  QueryBoundary,
  RefreshablePage,
  RowCard,
  StatusBadge,
} from "@shared/components";
import { useIsModerator } from "@shared/session";
import { useTournamentEntries } from "../hooks/useTournamentQueries";
import { removeTeam } from "../services/tournamentRequests";
import { SignUpCard } from "./SignUpCard";

const RANK_LABELS = { 1: "1st", 2: "2nd", 3: "3rd" };

export function EntriesTab({ tournament, header }) {
  const entriesQuery = useTournamentEntries(tournament.id);
  return (
    <RefreshablePage header={header} onRefresh={invalidateEsportQueries}>
      <QueryBoundary query={entriesQuery}>
        {({ items: entries }) => (
          <>
            {tournament.status === "upcoming" && (
              <SignUpCard tournament={tournament} entries={entries} />
            )}
            {entries.length === 0 ? (
              <EmptyPlaceholder
                isCompact
                icon={UsersRound}
                title="No teams yet"
                message="Captains sign up their clans here."
              />
            ) : (
              <RowCard>
                {entries.map((entry) => (
                  <EntryRow key={entry.team.id} tournament={tournament} entry={entry} />
                ))}
              </RowCard>
            )}
          </>
        )}
      </QueryBoundary>
    </RefreshablePage>
  );
}

function EntryRow({ tournament, entry: { team, seed, finalRank, players } }) {
  const isRemovable = useIsModerator() && tournament.status === "upcoming";
  const { runAction } = useEsportAction();
  const confirmRemoval = () =>
    runAction(() => removeTeam(tournament.id, team.id), {
      title: `Remove ${team.name}?`,
      message: "The team loses its place in this tournament.",
      confirmLabel: "Remove",
    });
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <TeamRow
          team={team}
          position={seed}
          description={players.map((player) => player.nickname).join(", ")}

          trailing={finalRank && <StatusBadge variant="gold" label={RANK_LABELS[finalRank]} />}
        />
      </View>
      {isRemovable && (
        <IconButton
          isWrite
          icon={X}
          size={18}
          tone="textMuted"
          label={`Remove ${team.name}`}
          onPress={confirmRemoval}
        />
      )}
    </View>
  );
}
