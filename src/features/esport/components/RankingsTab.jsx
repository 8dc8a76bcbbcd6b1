import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import {
  ActionButton,
  ChipRow,
  EmptyPlaceholder,
  QueryBoundary,
  RefreshablePage,
  SelectChip,
  TileGrid,
  Typography,
  useRefreshControl,
} from "@shared/components";
import { formatMonth } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { useIsModerator } from "@shared/session";
import { useRankingSelection } from "../hooks/useEsportQueries";
import { RankingLeaderCard } from "./RankingLeaderCard";
import { RankingTable } from "./RankingTable";

export function RankingsTab({ addAction, ...selectionProps }) {
  const [filters, setFilters] = useState({});
  const selectionQuery = useRankingSelection(filters);
  const refreshControl = useRefreshControl(selectionQuery.refetch);
  const isModerator = useIsModerator();

  function renderSelection(selection) {
    if (!selection.ranking) {
      return (
        <ScrollView refreshControl={refreshControl} contentContainerClassName="grow">
          <EmptyPlaceholder
            icon={ListOrdered}
            title="No rankings yet"
            message="They appear here once the editors publish one."
            action={addAction}
          />
        </ScrollView>
      );
    }
    return (
      <RefreshablePage
        onRefresh={selectionQuery.refetch}
        header={<RankingFilters {...selection} onChange={setFilters} />}
      >
        {selectionQuery.isPlaceholderData && selectionQuery.isPaused && (
          <Typography role="alert" variant="footnote" tone="gold">
            The ranking you chose will load when you’re back online.
          </Typography>
        )}
        <RankingEntries selection={selection} {...selectionProps} />
        {isModerator && <RankingActions rankingId={selection.ranking.id} />}
      </RefreshablePage>
    );
  }

  return <QueryBoundary query={selectionQuery}>{renderSelection}</QueryBoundary>;
}

function RankingEntries({ selection, selectedId, onOpen }) {
  const [leader, ...otherEntries] = selection.ranking.entries;
  if (!leader) {
    return <EmptyPlaceholder isCompact icon={ListOrdered} title="No teams in this ranking" />;
  }
  return (
    <>
      <RankingLeaderCard
        entry={leader}
        lineup={selection.leaderLineup}
        history={selection.leaderHistory}
        isSelected={leader.team.id === selectedId}
        onPress={() => onOpen(leader.team.id)}
      />
      {otherEntries.length > 0 && (
        <RankingTable entries={otherEntries} selectedId={selectedId} onOpen={onOpen} />
      )}
    </>
  );
}

function RankingFilters({ ranking: { game, region, period }, games, regions, periods, onChange }) {
  const filters = { game, region, period };
  const buildChipProps = (name, values, formatLabel = String) => ({
    value: filters[name],
    options: values.map((value) => ({ value, label: formatLabel(value) })),
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  return (
    <View className="-mb-1.5 pt-2">
      <ChipRow>
        <SelectChip title="Game" {...buildChipProps("game", games)} />
        <SelectChip title="Region" {...buildChipProps("region", regions)} />
        <SelectChip title="Period" {...buildChipProps("period", periods, formatMonth)} />
      </ChipRow>
    </View>
  );
}

function RankingActions({ rankingId }) {
  return (
    <TileGrid columnCount={2}>
      <ActionButton
        isWrite
        variant="secondary"
        label="Edit ranking"
        onPress={() => openScreen("RankingEditor", { rankingId })}
      />
      <ActionButton
        isWrite
        variant="secondary"
        label="Start next month"
        onPress={() => openScreen("RankingEditor", { rankingId, isCopy: true })}
      />
    </TileGrid>
  );
}
