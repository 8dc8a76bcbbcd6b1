import { TeamView } from "../components/TeamView";

export function TeamScreen({ route }) {
  const { teamId, tab } = route.params;
  return <TeamView key={`${teamId}:${tab}`} teamId={teamId} initialTab={tab} />;
}
