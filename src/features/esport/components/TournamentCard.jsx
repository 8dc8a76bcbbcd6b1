import { Card } from "@shared/components";
import { SelectionOutline } from "./SelectionOutline";
import { TournamentSummary } from "./TournamentSummary";

export function TournamentCard({ tournament, isSelected, onPress }) {
  return (
    <Card aria-selected={isSelected} className="mx-4 my-1" onPress={onPress}>
      {isSelected && <SelectionOutline />}
      <TournamentSummary tournament={tournament} titleVariant="score" className="p-2.5" />
    </Card>
  );
}
