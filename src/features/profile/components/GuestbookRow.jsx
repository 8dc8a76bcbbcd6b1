import EyeOff from "lucide-react-native/icons/eye-off";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { ActionMenu, confirmAction, UserIdentity } from "@shared/components";
import { formatDateTime, joinDetails } from "@shared/format";
import { MarkupBody } from "@shared/markup";
import { openScreen } from "@shared/navigation";
import { buildReportAction } from "@shared/reportAction";
import { useCurrentUser } from "@shared/session";
import { useDeleteGuestbookEntry, useHideGuestbookEntry } from "../hooks/useGuestbook";
/** @import * as Api from "@shared/http/schema" */

/** @param {{ item: Api.GuestbookEntry }} props */
export function GuestbookRow({ item: entry }) {
  return (
    <View className="gap-2 border-b border-borderSubtle px-4 py-3.5">
      <View className="-mr-2 flex-row items-center justify-between">
        <UserIdentity
          user={entry.author}
          detail={joinDetails(formatDateTime(entry.createdAt), entry.editedAt && "edited")}
        />
        <EntryMenu key={entry.id} entry={entry} />
      </View>
      <MarkupBody nodes={entry.bodyNodes} />
    </View>
  );
}

function EntryMenu({ entry }) {
  const viewerId = useCurrentUser()?.id;
  const isAuthor = viewerId === entry.author.id;
  const { mutate: deleteEntry } = useDeleteGuestbookEntry();
  const hideEntry = useHideGuestbookEntry();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: "Delete your entry?",
      message: "This can’t be undone.",
      confirmLabel: "Delete",
    });
    if (isConfirmed) deleteEntry(entry.id);
  }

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
