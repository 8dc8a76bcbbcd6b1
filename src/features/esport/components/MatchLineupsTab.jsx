import { ListRow, RowCard, Typography } from "@shared/components";
import { formatDate } from "@shared/format";
import { ROLE_LABELS } from "../services/options";
import { PlayerRow, TeamRow } from "./RecordRows";

export function MatchLineupsTab({ match, lineupA, lineupB }) {
  return (
    <>
      <Typography variant="metadata" tone="textMuted">
        Lineups on {formatDate(match.startsAt)}
      </Typography>
      <LineupCard team={match.teamA} members={lineupA} />
      <LineupCard team={match.teamB} members={lineupB} />
    </>
  );
}

function LineupCard({ team, members }) {
  return (
    <RowCard>
      <TeamRow team={team} />
      {members.map(({ id, player, role }) => (
        <PlayerRow key={id} player={player} detail={role !== "player" && ROLE_LABELS[role]} />
      ))}
      {members.length === 0 && (
        <ListRow label="No lineup is recorded for this date" tone="textMuted" />
      )}
    </RowCard>
  );
}
