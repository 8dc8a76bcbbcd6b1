import Copy from "lucide-react-native/icons/copy";
import Terminal from "lucide-react-native/icons/terminal";
import { View } from "react-native";
import {
  ActionButton,
  CardSkeleton,
  Icon,
  ListRow,
  QueryBoundary,
  RefreshablePage,
  RemoteImage,
  RowCard,
  Screen,
  ScreenHeader,
  Typography,
} from "@shared/components";
import { copyText } from "@shared/feedback";
import { formatDateTime } from "@shared/format";
import { ResourceMenu } from "@shared/forms";
import { openScreen } from "@shared/navigation";
import { useResourceRow } from "@shared/query";
import { GameServerBadge } from "../components/GameServerBadge";
import { useStatusPolling } from "../hooks/useStatusPolling";
import { GAME_SERVERS } from "../services/catalogResources";
/** @import * as Api from "@shared/http/schema" */

export function GameServerScreen({ navigation, route }) {
  const { gameServerId } = route.params;
  const gameServerQuery = useResourceRow(GAME_SERVERS, gameServerId, useStatusPolling());
  const header = (
    <ScreenHeader isCompact title="Server">
      <ResourceMenu
        resource={GAME_SERVERS}
        rowId={gameServerId}
        noun="server"
        deleteMessage="It will no longer be listed or checked."
        onEdit={() => openScreen("GameServerEditor", { gameServerId })}
        onDeleted={navigation.goBack}
      />
    </ScreenHeader>
  );
  return (
    <Screen glow="teal" header={header}>
      <QueryBoundary query={gameServerQuery} skeleton={<CardSkeleton />}>
        {(gameServer) => (
          <RefreshablePage onRefresh={gameServerQuery.refetch}>
            <GameServerContent gameServer={gameServer} />
          </RefreshablePage>
        )}
      </QueryBoundary>
    </Screen>
  );
}

/** @param {{ gameServer: Api.GameServer }} props */
function GameServerContent({ gameServer }) {
  const { title, description, address, status, mapArtworkUrl, checkedAt } = gameServer;
  const detailRows = [
    { label: "Game", detail: gameServer.game },
    { label: "Map", detail: gameServer.mapName },
    {
      label: "Players",
      detail: status === "online" && `${gameServer.playerCount} of ${gameServer.maxPlayerCount}`,
    },
    { label: "Checked", detail: checkedAt ? formatDateTime(checkedAt) : "Not yet" },
  ].filter((row) => row.detail);
  return (
    <>
      {Boolean(mapArtworkUrl) && (
        <RemoteImage
          uri={mapArtworkUrl}
          className="aspect-[2.1] rounded-hero bg-controlBackground"
        />
      )}
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Typography role="heading" variant="display" className="shrink">
          {title}
        </Typography>
        <GameServerBadge status={status} />
      </View>
      {Boolean(description) && <Typography tone="textSecondary">{description}</Typography>}
      <RowCard>
        <ListRow
          aria-label={`Copy address ${address}`}
          label="Address"
          detail={address}
          detailTone="textAccent"
          trailing={<Icon icon={Copy} size={16} tone="textAccent" />}
          onPress={() => copyText(address)}
        />
        {detailRows.map((row) => (
          <ListRow key={row.label} detailTone="textSecondary" {...row} />
        ))}
      </RowCard>
      <ActionButton
        icon={Terminal}
        label="Copy connect command"
        onPress={() => copyText(`connect ${address}`)}
      />
    </>
  );
}
