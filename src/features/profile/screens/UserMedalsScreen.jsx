import Medal from "lucide-react-native/icons/medal";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import {
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  StaffButton,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { MedalRow } from "../components/MedalRow";
import { useProfileAction } from "../hooks/useProfileMutations";
import { useProfile, useUserList } from "../hooks/useProfileQueries";
import { revokeMedal } from "../services/medalRequests";

const EMPTY_STATE = {
  icon: Medal,
  title: "No medals yet",
  message: "The staff award them for titles and service.",
};

export function UserMedalsScreen({ route }) {
  const { userId } = route.params;
  const username = useProfile(userId).data?.user.username;
  const medalsQuery = useUserList(userId, "medals");

  const header = (
    <ScreenHeader isCompact title="Medals" subtitle={username}>
      <StaffButton
        icon={Plus}
        label="Award a medal"
        onPress={() => openScreen("MedalAward", { userId, username })}
      />
    </ScreenHeader>
  );
  return (
    <Screen glow="gold" header={header}>
      <QueryBoundary query={medalsQuery}>
        <PaginatedList
          query={medalsQuery}
          emptyState={EMPTY_STATE}
          renderItem={({ item }) => <AwardedMedalRow userId={userId} medal={item} />}
        />
      </QueryBoundary>
    </Screen>
  );
}

function AwardedMedalRow({ userId, medal }) {
  const { runAction } = useProfileAction();
  const confirmRevocation = () =>
    runAction(() => revokeMedal({ userId, medalId: medal.id }), {
      title: `Take back ${medal.name}?`,
      message: "It leaves this member’s profile and story.",
      confirmLabel: "Take back",
    });

  return (
    <MedalRow medal={medal}>
      <StaffButton
        icon={Trash}
        label={`Take back ${medal.name}`}
        size={20}
        tone="textMuted"
        onPress={confirmRevocation}
      />
    </MedalRow>
  );
}
