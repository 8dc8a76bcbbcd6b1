import { Glow } from "@shared/components";
import { getTeamColor } from "../services/teams";

/** The colours of a match's two teams, glowing from either side of the parent. */
export function TeamGlows({ match, y, radius }) {
  return (
    <>
      <Glow color={getTeamColor(match.teamA)} x="5%" y={y} radius={radius} opacity={0.42} />
      <Glow color={getTeamColor(match.teamB)} x="95%" y={y} radius={radius} opacity={0.42} />
    </>
  );
}

export function TeamBackdrop({ team }) {
  return <Glow color={getTeamColor(team)} x="15%" y={120} radius={320} opacity={0.42} />;
}
