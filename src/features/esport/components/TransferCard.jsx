import ArrowRight from "lucide-react-native/icons/arrow-right";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
import { ActionMenu, Card, Icon, PressableArea, Typography } from "@shared/components";
import { formatDate, joinDetails } from "@shared/format";
import { buildDeleteAction } from "@shared/menuActions";
import { openScreen } from "@shared/navigation";
import { useIsModerator } from "@shared/session";
import { useEsportAction } from "../hooks/useEsportMutations";
import { deleteTransfer } from "../services/esportRequests";
import { ROLE_LABELS } from "../services/options";
import { PlayerRow } from "./RecordRows";
import { TeamCrest } from "./TeamCrest";

/** Other props go to the player's row. */
export function TransferCard({ transfer, ...rowProps }) {
  const { player, fromTeam, toTeam, role, date } = transfer;
  return (
    <Card>
      <View className="flex-row items-center pr-1">
        <View className="flex-1">
          <PlayerRow
            player={player}
            description={joinDetails(
              formatDate(date),
              toTeam && role !== "player" && ROLE_LABELS[role],
            )}
            {...rowProps}
          />
        </View>
        {useIsModerator() && <TransferMenu transfer={transfer} />}
      </View>
      <View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-3 border-t border-borderSubtle px-4">
        <TransferTeam team={fromTeam} direction="From" tone="textMuted" />
        <Icon icon={ArrowRight} size={16} tone="textAccent" />
        <TransferTeam team={toTeam} direction="To" tone="text" />
      </View>
    </Card>
  );
}

function TransferTeam({ team, direction, tone }) {
  if (!team) {
    return (
      <Typography variant="footnote" tone="textMuted">
        No team
      </Typography>
    );
  }
  return (
    <PressableArea
      aria-label={`${direction} ${team.name}`}
      className="min-h-11 shrink flex-row items-center gap-2"
      onPress={() => openScreen("Team", { teamId: team.id })}
    >
      <TeamCrest team={team} size={24} />
      <Typography variant="label" tone={tone} className="shrink">
        {team.name}
      </Typography>
    </PressableArea>
  );
}

function TransferMenu({ transfer }) {
  const { runAction } = useEsportAction();

  const actions = [
    {
      icon: Pencil,
      label: "Edit transfer",
      isWrite: true,
      onPress: () => openScreen("TransferEditor", { transferId: transfer.id }),
    },
    buildDeleteAction({
      noun: "transfer",
      message: "Both lineups go back to how they were before it.",
      onConfirm: () => runAction(() => deleteTransfer(transfer)),
    }),
  ];
  return (
    <ActionMenu
      label={`Manage the transfer of ${transfer.player.nickname}`}
      size={20}
      tone="textMuted"
      actions={actions}
    />
  );
}
