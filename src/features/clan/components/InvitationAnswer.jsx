import { ActionButton, TileGrid } from "@shared/components";
import { useCurrentUser } from "@shared/session";
import { useRosterAction } from "../hooks/useClanMutations";
import { deleteInvitation, joinClan } from "../services/clanRequests";

export function InvitationAnswer({ clan }) {
  const user = useCurrentUser();
  const { runAction, isPending } = useRosterAction();
  return (
    <TileGrid columnCount={2}>
      <ActionButton
        isWrite
        variant="confirm"
        label="Join clan"
        disabled={isPending}
        onPress={() => runAction(() => joinClan(clan.id))}
      />
      <ActionButton
        isWrite
        variant="secondary"
        label="Decline"
        disabled={isPending}
        onPress={() => runAction(() => deleteInvitation(clan.id, user.id))}
      />
    </TileGrid>
  );
}
