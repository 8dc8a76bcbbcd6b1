import Swords from "lucide-react-native/icons/swords";
import { EmptyPlaceholder, GroupLabel, RowCard } from "@shared/components";
import { formatDate } from "@shared/format";
import { openMatch } from "../services/matchNavigation";
import { MatchRow } from "./MatchRow";
import { OutcomeBar } from "./OutcomeBar";
import { StatisticTiles } from "./StatisticTiles";

export function MatchHistoryTab({ match, headToHead }) {
  const { winCountA, winCountB, drawCount, recentMatches } = headToHead;
  if (recentMatches.length === 0) {
    return (
      <EmptyPlaceholder
        isCompact
        icon={Swords}
        title="Their first meeting"
        message="These teams have no earlier result against each other."
      />
    );
  }
  return (
    <>
      <StatisticTiles
        statistics={[
          [`${match.teamA.tag} wins`, winCountA],
          ["Draws", drawCount],
          [`${match.teamB.tag} wins`, winCountB],
        ]}
      />
      <OutcomeBar match={match} countA={winCountA} drawCount={drawCount} countB={winCountB} />
      <GroupLabel title="Earlier meetings" className="-my-2" />
      <RowCard>
        {recentMatches.map((meeting) => (
          <MatchRow
            key={meeting.id}
            match={meeting}
            caption={formatDate(meeting.startsAt)}
            onOpen={openMatch}
          />
        ))}
      </RowCard>
    </>
  );
}
