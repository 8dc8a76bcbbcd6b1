import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { ActionMenu } from "@shared/components";
import { useShareLink } from "@shared/links";
import { buildDeleteAction, buildReportAction } from "@shared/menuActions";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { useDeleteAd } from "../hooks/useAdMutations";

/** A header button and its actions. */
export function AdMenu({ ad, onDeleted }) {
  const shareLink = useShareLink();
  const isOwnAd = useCurrentUser()?.id === ad.seller.id;
  const { mutate: deleteAd } = useDeleteAd();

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
    isOwnAd &&
      buildDeleteAction({
        noun: "ad",
        message: "It is removed for everyone, with its photos.",
        onConfirm: () => deleteAd(ad.id, { onSuccess: onDeleted }),
      }),
    !isOwnAd && buildReportAction("ad", ad.id),
  ];
  return (
    <ActionMenu
      label="Ad options"
      title={ad.title}
      subtitle={ad.seller.username}
      actions={actions}
    />
  );
}
