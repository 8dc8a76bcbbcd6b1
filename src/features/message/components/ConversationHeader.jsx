import UserRound from "lucide-react-native/icons/user-round";
import { useBlockAction } from "@features/friend";
import {
  ActionSheet,
  IconButton,
  PressableArea,
  ScreenHeader,
  UserAvatar,
} from "@shared/components";
import { playHaptic } from "@shared/feedback";
import { useDisclosure } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useToggleArchive } from "../hooks/useToggleArchive";
import { getArchiveAction } from "../services/archiveActions";

export function ConversationHeader({ conversation, onArchive }) {
  const { user, isArchived, lastMessageNumber } = conversation;
  const toggleArchive = useToggleArchive();

  async function handleArchivePress() {
    playHaptic("light");
    if ((await toggleArchive(conversation)) && !isArchived) {
      onArchive?.();
    }
  }

  return (
    <ScreenHeader isCompact title={user.username} subtitle={user.team?.name}>
      {lastMessageNumber > 0 && (
        <IconButton isWrite {...getArchiveAction(isArchived)} onPress={handleArchivePress} />
      )}
      {!user.isDeleted && <UserMenuButton user={user} />}
    </ScreenHeader>
  );
}

function UserMenuButton({ user }) {
  const menu = useDisclosure();
  const actions = [
    {
      icon: UserRound,
      label: "View profile",
      onPress: () => openScreen("UserDetail", { userId: user.id }),
    },
    useBlockAction(user),
  ];
  return (
    <>
      <PressableArea
        aria-label={`Actions for ${user.username}`}
        className="size-11 items-center justify-center"
        onPress={menu.onOpen}
      >
        <UserAvatar user={user} size={32} />
      </PressableArea>
      <ActionSheet {...menu} title={user.username} actions={actions} />
    </>
  );
}
