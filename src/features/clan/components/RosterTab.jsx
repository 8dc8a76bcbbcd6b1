import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import UsersRound from "lucide-react-native/icons/users-round";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { formatMembershipDates, PlayerRow, ROLE_LABELS } from "@features/esport";
import {
  ActionButton,
  EmptyPlaceholder,
  IconButton,
  RefreshablePage,
  RowCard,
  SectionHeader,
  UserIdentity,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { useRosterAction } from "../hooks/useClanMutations";
import { deleteInvitation } from "../services/clanRequests";
import { MemberMenu } from "./MemberMenu";

export function RosterTab({ detail: { clan, members, invitedUsers }, header, onRefresh }) {
  const userId = useCurrentUser()?.id;
  const isCaptain = clan.ownRole === "captain";
  return (
    <RefreshablePage header={header} onRefresh={onRefresh}>
      {members.length === 0 ? (
        <EmptyPlaceholder isCompact icon={UsersRound} title="No current players" />
      ) : (
        <RowCard>
          {members.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              isManageable={isCaptain && member.player.user?.id !== userId}
            />
          ))}
        </RowCard>
      )}
      {isCaptain && (
        <ActionButton
          isWrite
          variant="secondary"
          icon={UserRoundPlus}
          label="Invite a member"
          onPress={() => openScreen("ClanInvitation", { teamId: clan.id })}
        />
      )}
      {invitedUsers.length > 0 && <InvitedUsers teamId={clan.id} users={invitedUsers} />}
    </RefreshablePage>
  );
}

function MemberRow({ member, isManageable }) {
  const { player, role } = member;

  const openProfile = () =>
    player.user
      ? openScreen("UserDetail", { userId: player.user.id })
      : openScreen("Player", { playerId: player.id });
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <PlayerRow
          player={player}
          description={formatMembershipDates(member)}
          detail={role !== "player" && ROLE_LABELS[role]}
          detailTone="gold"
          onPress={openProfile}
        />
      </View>
      {isManageable && <MemberMenu member={member} />}
    </View>
  );
}

function InvitedUsers({ teamId, users }) {
  const { runAction } = useRosterAction();
  return (
    <View>
      <SectionHeader title="Invited" />
      <RowCard>
        {users.map((user) => (
          <View key={user.id} className="flex-row items-center justify-between py-1.5 pl-4">
            <UserIdentity user={user} avatarSize={36} detail="Hasn’t answered yet" />
            <IconButton
              isWrite
              icon={X}
              size={18}
              tone="textMuted"
              label={`Withdraw the invitation of ${user.username}`}
              onPress={() => runAction(() => deleteInvitation(teamId, user.id))}
            />
          </View>
        ))}
      </RowCard>
    </View>
  );
}
