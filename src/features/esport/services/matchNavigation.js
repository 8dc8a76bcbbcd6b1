import { openScreen } from "@shared/navigation";

export function openMatch(matchId) {
  openScreen("Match", { matchId });
}
