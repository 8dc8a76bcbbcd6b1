import { View } from "react-native";
import { formatScore } from "@features/esport";
import { ListRow, Typography } from "@shared/components";
import { formatDay, joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";
/** @import { LobbyResult } from "@shared/http/schema" */

function describeOutcome({ ownScore, opponentScore }) {
  if (ownScore === opponentScore) return { label: "Draw", tone: "textMuted" };
  return ownScore > opponentScore
    ? { label: "Won", tone: "textAccent" }
    : { label: "Lost", tone: "danger" };
}

/** @param {{ result: LobbyResult }} props */
export function LobbyResultRow({ result }) {
  const { label, tone } = describeOutcome(result);
  return (
    <ListRow
      label={result.title}
      description={joinDetails(formatDay(result.playedAt), result.game, result.mapName)}
      trailing={
        <View className="items-end">
          <Typography variant="score">
            {formatScore(result.ownScore, result.opponentScore)}
          </Typography>
          <Typography variant="overline" tone={tone}>
            {label}
          </Typography>
        </View>
      }
      onPress={() => openScreen("Lobby", { lobbyId: result.id })}
    />
  );
}
