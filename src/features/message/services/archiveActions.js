import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";

/** Returns the icon and label of the action that toggles isArchived. */
export function getArchiveAction(isArchived) {
  return isArchived
    ? { icon: ArchiveRestore, label: "To inbox" }
    : { icon: Archive, label: "Archive" };
}
