import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
import {
  Card,
  ListRow,
  QueryBoundary,
  RefreshablePage,
  RowCard,
  Screen,
  ScreenHeader,
  SectionHeader,
  StaffButton,
  Typography,
  UserIdentity,
} from "@shared/components";
import { joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { usePlayer } from "../hooks/useEsportQueries";
import { ROLE_LABELS } from "../services/options";
import { describePlayer, formatMembershipDates } from "../services/recordText";
import { RecordSkeleton } from "./DetailSkeletons";
import { PlayerAvatar, TeamRow } from "./RecordRows";
import { TransferCard } from "./TransferCard";

export function PlayerView({ playerId }) {
  const playerQuery = usePlayer(playerId);
  const header = (
    <ScreenHeader isCompact title="Player">
      <StaffButton
        icon={ArrowLeftRight}
        label="Transfer player"
        onPress={() => openScreen("TransferEditor", { player: playerQuery.data?.player })}
      />
      <StaffButton
        icon={Pencil}
        label="Edit player"
        onPress={() => openScreen("PlayerEditor", { playerId })}
      />
    </ScreenHeader>
  );
  return (
    <Screen glow="violet" header={header}>
      <QueryBoundary query={playerQuery} skeleton={<RecordSkeleton />}>
        {(detail) => (
          <RefreshablePage onRefresh={playerQuery.refetch}>
            <PlayerCareer {...detail} />
          </RefreshablePage>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function PlayerCareer({ player, memberships, transfers }) {
  return (
    <>
      <View className="flex-row items-center gap-4 pb-2">
        <PlayerAvatar player={player} size={80} />
        <View className="flex-1">
          <Typography role="heading" variant="display">
            {player.nickname}
          </Typography>
          <Typography variant="footnote" tone="textSecondary">
            {describePlayer(player)}
          </Typography>
        </View>
      </View>
      {player.user && (
        <Card>
          <UserIdentity user={player.user} detail="View member profile" className="p-4" />
        </Card>
      )}
      <View>
        <SectionHeader title="Teams" />
        <RowCard>
          {memberships.map((member) => (
            <TeamRow
              key={member.id}
              team={member.team}
              description={joinDetails(ROLE_LABELS[member.role], formatMembershipDates(member))}
            />
          ))}
          {memberships.length === 0 && (
            <ListRow label="Hasn’t played for a team yet" tone="textMuted" />
          )}
        </RowCard>
      </View>
      {transfers.length > 0 && <SectionHeader title="Transfers" className="-mb-2.5" />}
      {transfers.map((transfer) => (
        // The player's row would only open this screen again.
        <TransferCard key={transfer.id} transfer={transfer} onPress={undefined} />
      ))}
    </>
  );
}
