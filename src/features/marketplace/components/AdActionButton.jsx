import Check from "lucide-react-native/icons/check";
import Mail from "lucide-react-native/icons/mail";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { ActionButton } from "@shared/components";
import { useCurrentUser } from "@shared/session";
import { useMessageSeller, useSetAdStatus } from "../hooks/useAdMutations";

const SELLER_ACTIONS = {
  active: { nextStatus: "sold", label: "Mark as sold", icon: Check },
  sold: { nextStatus: "active", label: "Put back on sale", icon: RotateCcw, variant: "secondary" },
};

/** The main action on an ad: its seller changes the status, and anyone else writes to the seller. */
export function AdActionButton({ ad }) {
  const isOwnAd = useCurrentUser()?.id === ad.seller.id;
  return isOwnAd ? <StatusButton ad={ad} /> : <MessageButton ad={ad} />;
}

function StatusButton({ ad }) {
  const { mutate: setStatus, isPending } = useSetAdStatus(ad.id);
  const { nextStatus, ...buttonProps } = SELLER_ACTIONS[ad.status];
  return (
    <ActionButton
      isWrite
      isLoading={isPending}
      onPress={() => setStatus(nextStatus)}
      {...buttonProps}
    />
  );
}

function MessageButton({ ad }) {
  const { mutate: messageSeller, isPending } = useMessageSeller();
  if (ad.status === "sold") {
    return <ActionButton disabled label="No longer for sale" />;
  }
  return (
    <ActionButton
      isWrite
      variant="confirm"
      icon={Mail}
      label="Message seller"
      isLoading={isPending}
      onPress={() => messageSeller(ad)}
    />
  );
}
