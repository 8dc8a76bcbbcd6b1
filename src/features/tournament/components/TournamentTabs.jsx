import UsersRound from "lucide-react-native/icons/users-round";
import { View } from "react-native";
import { CommentList } from "@features/comment";
import { RatioRow, StatisticTiles } from "@features/esport";
import {
  EmptyPlaceholder,
  QueryBoundary,
  RefreshablePage,
  RowCard,
  SectionHeader,
} from "@shared/components";
import { formatCount } from "@shared/format";
import { useTournamentStatistics } from "../hooks/useTournamentQueries";
import { StandingsTable } from "./StandingsTable";

// Each tab takes the tournament and the screen's header, which it scrolls with its own content.

export function TournamentTeamsTab({ tournament, header }) {
  return <StatisticsPage tournament={tournament} header={header} Content={TeamTable} />;
}

export function TournamentStatisticsTab({ tournament, header }) {
  return <StatisticsPage tournament={tournament} header={header} Content={Totals} />;
}

export function TournamentCommentsTab({ tournament, header }) {
  return <CommentList targetType="tournament" targetId={tournament.id} header={header} />;
}

function StatisticsPage({ tournament, header, Content }) {
  const statisticsQuery = useTournamentStatistics(tournament.id);
  return (
    <RefreshablePage header={header} onRefresh={statisticsQuery.refetch}>
      <QueryBoundary query={statisticsQuery}>
        {(statistics) => <Content {...statistics} />}
      </QueryBoundary>
    </RefreshablePage>
  );
}

function TeamTable({ teams }) {
  if (teams.length === 0) {
    return (
      <EmptyPlaceholder
        isCompact
        icon={UsersRound}
        title="No teams yet"
        message="Teams appear with their first match."
      />
    );
  }
  return <StandingsTable standings={teams} />;
}

function Totals({ matchCount, mapCount, roundCount, overtimeCount, maps }) {
  return (
    <>
      <StatisticTiles
        columnCount={2}
        statistics={[
          ["Matches played", matchCount],
          ["Maps played", mapCount],
          ["Rounds", roundCount],
          ["Overtimes", overtimeCount],
        ]}
      />
      {maps.length > 0 && (
        <View>
          <SectionHeader title="Most played maps" />
          <RowCard>
            {maps.map(({ mapName, playedCount }) => (
              <RatioRow
                key={mapName}
                label={mapName}
                detail={formatCount(playedCount, "time")}
                count={playedCount}
                total={mapCount}
              />
            ))}
          </RowCard>
        </View>
      )}
    </>
  );
}
