import { MatchView } from "../components/MatchView";

export function MatchScreen({ route }) {
  const { matchId, tab } = route.params;
  return <MatchView key={`${matchId}:${tab}`} matchId={matchId} initialTab={tab} />;
}
