import ArrowRight from "lucide-react-native/icons/arrow-right";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
import { Card, Icon, PressableArea, StaffButton, Typography } from "@shared/components";
import { formatDate, joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { ROLE_LABELS } from "../services/options";
import { PlayerRow } from "./RecordRows";
import { TeamCrest } from "./TeamCrest";

export function TransferCard({ transfer }) {
  const { id, player, fromTeam, toTeam, role, date } = transfer;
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
          />
        </View>
        <StaffButton
          icon={Pencil}
          label={`Edit the transfer of ${player.nickname}`}
          tone="textMuted"
          onPress={() => openScreen("TransferEditor", { transferId: id })}
        />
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
