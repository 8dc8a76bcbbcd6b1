import EyeOff from "lucide-react-native/icons/eye-off";
import Pencil from "lucide-react-native/icons/pencil";
import { ActionMenu } from "@shared/components";
import { buildDeleteAction, buildReportAction } from "@shared/menuActions";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { useHideGuestbookEntry } from "../hooks/useGuestbook";
import { useProfileAction } from "../hooks/useProfileMutations";
import { deleteGuestbookEntry } from "../services/guestbookRequests";

export function GuestbookEntryMenu({ entry }) {
  const viewerId = useCurrentUser()?.id;
  const isAuthor = viewerId === entry.author.id;
  const { runAction } = useProfileAction();
  const hideEntry = useHideGuestbookEntry();

  const actions = [
    isAuthor && {
      icon: Pencil,
      label: "Edit entry",
      isWrite: true,
      onPress: () => openScreen("GuestbookEditor", { userId: entry.profileId, entryId: entry.id }),
    },
    isAuthor &&
      buildDeleteAction({
        noun: "entry",
        message: "This can’t be undone.",
        onConfirm: () => runAction(() => deleteGuestbookEntry(entry.id)),
      }),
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
