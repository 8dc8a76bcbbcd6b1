import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { ActionSheet, confirmAction, IconButton } from "../components";
import { useDisclosure } from "../hooks";
import { useDeleteResourceRow } from "../query/resource";
import { useIsModerator } from "../session";

/** A moderator's menu for `rowId` of `resource`: `actions`, Edit and Delete. Other users see nothing. */
export function ResourceMenu({
  resource,
  rowId,
  noun,
  deleteMessage,
  actions = [],
  surface,
  onEdit,
  onDeleted,
}) {
  const sheet = useDisclosure();
  const { mutate: deleteRow } = useDeleteResourceRow(resource, onDeleted);
  if (!useIsModerator()) {
    return null;
  }

  async function confirmDeletion() {
    if (
      await confirmAction({
        title: `Delete this ${noun}?`,
        message: deleteMessage,
        confirmLabel: "Delete",
      })
    ) {
      deleteRow(rowId);
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`Manage ${noun}`}
        surface={surface}
        onPress={sheet.onOpen}
      />
      <ActionSheet
        {...sheet}
        actions={[
          ...actions,
          { icon: Pencil, label: `Edit ${noun}`, isWrite: true, onPress: onEdit },
          {
            icon: Trash,
            label: `Delete ${noun}`,
            tone: "danger",
            isWrite: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}
