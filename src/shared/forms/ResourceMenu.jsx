import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import { ActionSheet, IconButton } from "../components";
import { useDisclosure } from "../hooks";
import { buildDeleteAction } from "../menuActions";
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
          buildDeleteAction({ noun, message: deleteMessage, onConfirm: () => deleteRow(rowId) }),
        ]}
      />
    </>
  );
}
