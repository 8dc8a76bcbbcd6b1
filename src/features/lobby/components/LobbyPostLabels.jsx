import { View } from "react-native";
import { StatusBadge, Typography } from "@shared/components";
import { formatDate } from "@shared/format";

export function LobbyPostLabels({ post: { game, isExpired, expiresAt } }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Typography variant="overline" tone="textAccent" className="shrink">
        {game}
      </Typography>
      {isExpired ? (
        <StatusBadge variant="danger" label="Expired" />
      ) : (
        <Typography variant="metadata" tone="textMuted">
          Until {formatDate(expiresAt)}
        </Typography>
      )}
    </View>
  );
}
