import EyeOff from "lucide-react-native/icons/eye-off";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { ActionMenu } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { buildReportAction } from "@shared/reportAction";
import { useCurrentUser } from "@shared/session";
import { useHideGuestbookEntry } from "../hooks/useGuestbook";
import { useProfileAction } from "../hooks/useProfileMutations";
import { deleteGuestbookEntry } from "../services/guestbookRequests";

export function GuestbookEntryMenu({ entry }) {
  const viewerId = useCurrentUser()?.id;
  const isAuthor = viewerId === entry.author.id;
  const { runAction } = useProfileAction();
  const hideEntry = useHideGuestbookEntry();

  const confirmDeletion = () =>
    runAction(() => deleteGuestbookEntry(entry.id), {
      title: "Delete your entry?",
      message: "This can’t be undone.",
      confirmLabel: "Delete",
    });

  const actions = [
    isAuthor && {
      icon: Pencil,
      label: "Edit entry",
      isWrite: true,
      onPress: () => openScreen("GuestbookEditor", { userId: entry.profileId, entryId: entry.id }),
    },
    isAuthor && {
      icon: Trash,
      label: "Delete entry",
      tone: "danger",
      isWrite: true,
      onPress: confirmDeletion,
    },
    !isAuthor &&
      viewerId === entry.profileId && {
        icon: EyeOff,
        label: "Hide from my guestbook",
        isWrite: true,
        onPress: () => hideEntry(entry.id),
      },
    !isAuthor && buildReportAction("guestbook_entry", entry.id),
  ];
  return (
    <ActionMenu
      label={`Options for the entry by ${entry.author.username}`}
      tone="textMuted"
      actions={actions}
    />
  );
}
