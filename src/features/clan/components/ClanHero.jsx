import MessagesSquare from "lucide-react-native/icons/messages-square";
import Swords from "lucide-react-native/icons/swords";
import { View } from "react-native";
import { isUserCaptain, TeamHeading } from "@features/esport";
import { ActionButton, StatusBadge, TileGrid, Typography } from "@shared/components";
import { useIsSmallPhone } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useCreateClanForum } from "../hooks/useClanMutations";
import { useCaptainedTeams } from "../hooks/useClanQueries";
import { InvitationAnswer } from "./InvitationAnswer";

export function ClanHero({ clan, members, forumSectionId }) {
  const canChallenge = useCaptainedTeams().length > 0 && members.some(isUserCaptain);
  const canOpenForum = Boolean(clan.ownRole ?? forumSectionId);
  return (
    <View>
      <TeamHeading team={clan.team} detail={`Since ${new Date(clan.createdAt).getFullYear()}`}>
        {clan.isDisbanded && <StatusBadge variant="neutral" label="Disbanded" />}
        {clan.isInvited && <StatusBadge label="Invited you" />}
      </TeamHeading>
      <View className="gap-3 px-4 pb-1">
        {Boolean(clan.description) && (
          <Typography tone="textSecondary">{clan.description}</Typography>
        )}
        {clan.isInvited && <InvitationAnswer clan={clan} />}
        <TileGrid columnCount={canChallenge && canOpenForum ? 2 : 1}>
          {canChallenge && (
            <ActionButton
              isWrite
              icon={Swords}
              label="Challenge"
              onPress={() => openScreen("ClanChallengeEditor", { teamId: clan.id })}
            />
          )}
          {canOpenForum && <ForumButton teamId={clan.id} sectionId={forumSectionId} />}
        </TileGrid>
      </View>
    </View>
  );
}

function ForumButton({ teamId, sectionId }) {
  const { mutate: createForum, isPending } = useCreateClanForum();
  const isSmallPhone = useIsSmallPhone();
  const openForum = (forum) => openScreen("TopicList", { sectionId: forum.sectionId });
  return (
    <ActionButton
      variant="secondary"
      icon={!isSmallPhone && MessagesSquare}
      label="Team forum"
      isWrite={!sectionId}
      isLoading={isPending}
      onPress={() =>
        sectionId ? openForum({ sectionId }) : createForum(teamId, { onSuccess: openForum })
      }
    />
  );
}
