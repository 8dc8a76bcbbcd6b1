import Medal from "lucide-react-native/icons/medal";
import Plus from "lucide-react-native/icons/plus";
import {
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  StaffButton,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useIsModerator } from "@shared/session";
import { MedalRow } from "../components/MedalRow";
import { useRevokeMedal } from "../hooks/useMedals";
import { useProfile, useUserList } from "../hooks/useProfileQueries";

const EMPTY_STATE = {
  icon: Medal,
  title: "No medals yet",
  message: "The staff award them for titles and service.",
};

export function UserMedalsScreen({ route }) {
  const { userId } = route.params;
  const username = useProfile(userId).data?.user.username;
  const medalsQuery = useUserList(userId, "medals");
  const isModerator = useIsModerator();
  const revokeMutation = useRevokeMedal();

  const buildRemoval = (medal) => ({
    title: `Take back ${medal.name}?`,
    message: "It leaves this member’s profile and story.",
    confirmLabel: "Take back",
    onConfirm: () => revokeMutation.mutate({ userId, medalId: medal.id }),
  });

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
          renderItem={({ item }) => (
            <MedalRow medal={item} removal={isModerator && buildRemoval(item)} />
          )}
        />
      </QueryBoundary>
    </Screen>
  );
}
