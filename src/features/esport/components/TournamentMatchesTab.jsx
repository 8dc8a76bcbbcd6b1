import Swords from "lucide-react-native/icons/swords";
import { MatchList } from "./MatchList";

export function TournamentMatchesTab({ tournament, header }) {
  return (
    <MatchList
      path={`/tournaments/${tournament.id}/matches`}
      header={header}
      emptyState={{
        isCompact: true,
        icon: Swords,
        title: "No matches yet",
        message: "The schedule appears here.",
      }}
    />
  );
}
