import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import UsersRound from "lucide-react-native/icons/users-round";
import { View } from "react-native";
import {
  ActionButton,
  EmptyPlaceholder,
  RowCard,
  SectionHeader,
  SelectChip,
} from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { buildOptions } from "@shared/options";
import { useIsModerator } from "@shared/session";
import { useSetMemberRole } from "../hooks/useEsportMutations";
import { ROLE_LABELS } from "../services/options";
import { LineupTimeline } from "./LineupTimeline";
import { PlayerRow } from "./RecordRows";

export function TeamRosterTab({ team, members }) {
  const isModerator = useIsModerator();
  const Row = isModerator ? EditableRosterRow : RosterRow;
  const roster = members.filter((member) => !member.toDate);
  return (
    <>
      {roster.length === 0 ? (
        <EmptyPlaceholder isCompact icon={UsersRound} title="No current players" />
      ) : (
        <RowCard>
          {roster.map((member) => (
            <Row key={member.id} member={member} />
          ))}
        </RowCard>
      )}
      {isModerator && (
        <ActionButton
          isWrite
          variant="secondary"
          icon={UserRoundPlus}
          label="Sign a player"
          onPress={() => openScreen("TransferEditor", { toTeam: team })}
        />
      )}
      {members.length > 0 && (
        <View>
          <SectionHeader title="Lineup timeline" />
          <LineupTimeline members={members} />
        </View>
      )}
    </>
  );
}

function RosterRow({ member: { player, role } }) {
  return (
    <PlayerRow
      hasChevron
      player={player}
      description={player.country}
      detail={role !== "player" && ROLE_LABELS[role]}
      detailTone="gold"
    />
  );
}

function EditableRosterRow({ member }) {
  const { mutate: setMemberRole } = useSetMemberRole();
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? "" : "flex-row items-center"}>
      <View className={isLargeText ? "" : "flex-1"}>
        <PlayerRow player={member.player} description={member.player.country} />
      </View>
      <View className="px-3">
        <SelectChip
          title={`Role of ${member.player.nickname}`}
          options={buildOptions(ROLE_LABELS)}
          value={member.role}
          onChange={(role) => setMemberRole({ ...member, role })}
        />
      </View>
    </View>
  );
}
