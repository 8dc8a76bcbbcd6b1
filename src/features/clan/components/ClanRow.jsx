import { TeamRow } from "@features/esport";
import { formatCount, joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";

export function ClanRow({ clan: { team, memberCount }, ...rowProps }) {
  return (
    <TeamRow
      team={team}
      description={joinDetails(team.tag, team.game, formatCount(memberCount, "player"))}
      onPress={() => openScreen("Clan", { teamId: team.id })}
      {...rowProps}
    />
  );
}
