import Copy from "lucide-react-native/icons/copy";
import Server from "lucide-react-native/icons/server";
import { View } from "react-native";
import { Card, CoverImage, Icon, PressableArea, ProgressBar, Typography } from "@shared/components";
import { copyText } from "@shared/feedback";
import { formatDateTime, joinDetails } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { GameServerBadge } from "./GameServerBadge";
/** @import * as Api from "@shared/http/schema" */

/** @param {{ gameServer: Api.GameServer }} props */
export function GameServerCard({ gameServer }) {
  const {
    id,
    title,
    description,
    address,
    status,
    game,
    mapName,
    mapArtworkUrl,
    playerCount,
    maxPlayerCount,
    checkedAt,
  } = gameServer;
  const isLargeText = useIsLargeText();
  return (
    <Card className="mx-4 mb-3">
      <PressableArea
        className="flex-row items-center gap-3 p-3"
        onPress={() => openScreen("GameServer", { gameServerId: id })}
      >
        {!isLargeText && (
          <CoverImage uri={mapArtworkUrl} icon={Server} className="size-[72px] rounded-thumbnail" />
        )}
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Typography variant="score" className="shrink">
              {title}
            </Typography>
            <GameServerBadge status={status} />
          </View>
          <Typography variant="footnote" tone="textSecondary" numberOfLines={2}>
            {joinDetails(mapName, game) || description}
          </Typography>
          {maxPlayerCount > 0 && (
            <View className="flex-row items-center gap-2">
              <ProgressBar
                label="Slots taken"
                fraction={playerCount / maxPlayerCount}
                className="flex-1"
              />
              <Typography variant="label">
                {playerCount} / {maxPlayerCount}
              </Typography>
            </View>
          )}
        </View>
      </PressableArea>
      <PressableArea
        aria-label={`Copy address ${address}`}
        className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 border-t border-borderSubtle px-3 py-1.5"
        onPress={() => copyText(address)}
      >
        <View className="max-w-full flex-row items-center gap-2">
          <Icon icon={Copy} size={16} tone="textAccent" />
          <Typography variant="label" tone="textAccent" className="shrink">
            {address}
          </Typography>
        </View>
        {Boolean(checkedAt) && (
          <Typography variant="metadata" tone="textMuted">
            Checked: {formatDateTime(checkedAt)}
          </Typography>
        )}
      </PressableArea>
    </Card>
  );
}
