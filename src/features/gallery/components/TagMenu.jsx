import Check from "lucide-react-native/icons/check";
import ShieldX from "lucide-react-native/icons/shield-x";
import UserRound from "lucide-react-native/icons/user-round";
import X from "lucide-react-native/icons/x";
import { ActionSheet, confirmAction } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useDeleteResourceRow } from "@shared/query";
import { useConfirmTag, useRemoveWrongTag } from "../hooks/useGalleryMutations";
import { USER_TAGS } from "../services/galleryResources";

/** Another user's open tag is visible to its suggester only, and a confirmed one opens this menu for moderators only. */
export function TagMenu({ tag, isOwnTag, ...sheetProps }) {
  const { mutate: confirmTag } = useConfirmTag();
  const { mutate: deleteTag } = useDeleteResourceRow(USER_TAGS);
  const { mutate: removeWrongTag } = useRemoveWrongTag();

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: "Remove this tag?",
      message: `Nobody will be able to tag ${tag.user.username} here again.`,
      confirmLabel: "Remove",
    });
    if (isConfirmed) removeWrongTag(tag.id);
  }

  const removeAction =
    isOwnTag || !tag.isConfirmed
      ? {
          icon: X,
          label: isOwnTag ? "Remove my tag" : "Withdraw suggestion",
          onPress: () => deleteTag(tag.id),
        }
      : { icon: ShieldX, label: "Remove wrong tag", onPress: confirmRemoval };
  return (
    <ActionSheet
      title={tag.user.username}
      actions={[
        isOwnTag &&
          !tag.isConfirmed && {
            icon: Check,
            label: "That’s me",
            isWrite: true,
            onPress: () => confirmTag(tag.id),
          },
        {
          icon: UserRound,
          label: "View profile",
          onPress: () => openScreen("UserDetail", { userId: tag.user.id }),
        },
        { ...removeAction, tone: "danger", isWrite: true },
      ]}
      {...sheetProps}
    />
  );
}
