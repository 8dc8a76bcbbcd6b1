import { colors } from "@shared/theme/tokens";
import { getTeamColor } from "../services/teams";
import { ShareBar } from "./ShareBar";

/** A ShareBar of team A, draws and team B, in the colours of the match's teams. */
export function OutcomeBar({ match, countA, drawCount, countB }) {
  return (
    <ShareBar
      shares={[
        { count: countA, color: getTeamColor(match.teamA) },
        { count: drawCount, color: colors.textMuted },
        { count: countB, color: getTeamColor(match.teamB) },
      ]}
    />
  );
}
