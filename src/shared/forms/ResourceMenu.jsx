import Pencil from "lucide-react-native/icons/pencil";
import { ActionMenu } from "../components";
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
  const { mutate: deleteRow } = useDeleteResourceRow(resource, onDeleted);
  if (!useIsModerator()) {
    return null;
  }

  return (
    <ActionMenu
      label={`Manage ${noun}`}
      surface={surface}
      actions={[
        ...actions,
        { icon: Pencil, label: `Edit ${noun}`, isWrite: true, onPress: onEdit },
        buildDeleteAction({ noun, message: deleteMessage, onConfirm: () => deleteRow(rowId) }),
      ]}
    />
  );
}
