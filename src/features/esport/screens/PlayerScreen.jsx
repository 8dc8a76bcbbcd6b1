import { PlayerView } from "../components/PlayerView";

export function PlayerScreen({ route }) {
  return <PlayerView playerId={route.params.playerId} />;
}
