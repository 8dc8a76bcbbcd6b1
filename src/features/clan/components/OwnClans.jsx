import { View } from "react-native";
import { ROLE_LABELS } from "@features/esport";
import { Card, GroupLabel } from "@shared/components";
import { useOwnClans } from "../hooks/useClanQueries";
import { ClanRow } from "./ClanRow";
import { InvitationAnswer } from "./InvitationAnswer";

/** The user's invitations and clans, above the list of all clans. */
export function OwnClans() {
  const clans = useOwnClans().data?.items ?? [];
  if (clans.length === 0) {
    return null;
  }
  return (
    <View className="px-4">
      <GroupLabel title="Your clans" />
      <View className="gap-2">
        {clans.map((clan) => (
          <Card key={clan.id}>
            <ClanRow
              clan={clan}
              detail={clan.isInvited ? "Invited you" : ROLE_LABELS[clan.ownRole]}
              detailTone={clan.isInvited ? "textAccent" : "gold"}
            />
            {clan.isInvited && (
              <View className="px-3 pb-3 pt-1">
                <InvitationAnswer clan={clan} />
              </View>
            )}
          </Card>
        ))}
      </View>
      <GroupLabel title="All clans" />
    </View>
  );
}
