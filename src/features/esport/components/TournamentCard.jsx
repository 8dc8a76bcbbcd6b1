import { Card } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { TournamentSummary } from "./TournamentSummary";

export function TournamentCard({ tournament }) {
  return (
    <Card
      className="mx-4 my-1"
      onPress={() => openScreen("Tournament", { tournamentId: tournament.id })}
    >
      <TournamentSummary tournament={tournament} titleVariant="score" className="p-2.5" />
    </Card>
  );
}
