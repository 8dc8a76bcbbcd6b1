import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { ActionSheet, confirmAction, IconButton } from "@shared/components";
import { useDisclosure } from "@shared/hooks";
import { useShareLink } from "@shared/links";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { useDeleteAd } from "../hooks/useAdMutations";

/** A header button and its actions. */
export function AdMenu({ ad, onDeleted }) {
  const menu = useDisclosure();
  const shareLink = useShareLink();
  const isOwnAd = useCurrentUser()?.id === ad.seller.id;
  const { mutate: deleteAd } = useDeleteAd();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: "Delete this ad?",
      message: "It is removed for everyone, with its photos.",
      confirmLabel: "Delete",
    });
    if (isConfirmed) deleteAd(ad.id, { onSuccess: onDeleted });
  }

  const actions = [
    {
      icon: Share,
      label: "Share ad",
      onPress: () => shareLink({ title: ad.title, path: `ads/${ad.id}` }),
    },
    isOwnAd && {
      icon: Pencil,
      label: "Edit ad",
      isWrite: true,
      onPress: () => openScreen("AdEditor", { adId: ad.id }),
    },
    isOwnAd && {
      icon: Trash,
      label: "Delete ad",
      tone: "danger",
      isWrite: true,
      onPress: confirmDeletion,
    },
    !isOwnAd && {
      icon: Flag,
      label: "Report",
      tone: "danger",
      isWrite: true,
      onPress: () => openScreen("Report", { targetType: "ad", targetId: ad.id }),
    },
  ];
  return (
    <>
      <IconButton icon={Ellipsis} label="Ad options" onPress={menu.onOpen} />
      <ActionSheet {...menu} title={ad.title} subtitle={ad.seller.username} actions={actions} />
    </>
  );
}
