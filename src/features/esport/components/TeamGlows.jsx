import { Glow } from "@shared/components";
import { teamGradients } from "@shared/theme/tokens";

export function getTeamColor(team) {
  return teamGradients[team.color][0];
}

/** The colours of a match's two teams, glowing from either side of the parent. */
export function TeamGlows({ match, y, radius }) {
  return (
    <>
      <Glow color={getTeamColor(match.teamA)} x="5%" y={y} radius={radius} opacity={0.42} />
      <Glow color={getTeamColor(match.teamB)} x="95%" y={y} radius={radius} opacity={0.42} />
    </>
  );
}
