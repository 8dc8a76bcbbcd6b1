import Coins from "lucide-react-native/icons/coins";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
import {
  ActionButton,
  ActionList,
  BottomSheet,
  FieldError,
  ListRow,
  RowCard,
  Typography,
} from "@shared/components";
import { showToast } from "@shared/feedback";
import { formatCount, formatNumber } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { formatRequestError } from "@shared/http";
import { openScreen } from "@shared/navigation";
import { requireSession, useCurrentUser, useIsModerator } from "@shared/session";
import { useBuyItem, useToggleEquipped } from "../hooks/useShopMutations";
import { ITEM_KINDS } from "../services/itemKinds";
import { ItemPreview } from "./ItemPreview";

/** Confirms the purchase of item, or equips an owned one. */
export function ItemSheet({ item, isOpen, onClose }) {
  const isModerator = useIsModerator();
  const editAction = {
    icon: Pencil,
    label: "Edit item",
    isWrite: true,
    onPress: () => openScreen("ShopItemEditor", { itemId: item.id }),
  };
  return (
    <BottomSheet isOpen={isOpen} backdropOpacity={0.35} onClose={onClose}>
      <ItemPreview item={item} />
      <ItemControls key={item.id} item={item} onClose={onClose} />
      {isModerator && <ActionList actions={[editAction]} onClose={onClose} />}
    </BottomSheet>
  );
}

function ItemControls({ item, onClose }) {
  const user = useCurrentUser();
  const buyMutation = useBuyItem();
  const equipMutation = useToggleEquipped();
  const { equipLabel, unequipLabel, formatName } = ITEM_KINDS[item.kind];

  function completePurchase() {
    onClose();
    showToast(`The ${formatName(item.name)} is yours`);
  }

  function openSignIn() {
    onClose();
    requireSession();
  }

  if (!user) {
    return (
      <ButtonRow action={{ label: "Sign in to buy", onPress: openSignIn }} onClose={onClose} />
    );
  }
  if (item.isOwned) {
    const equipAction = equipLabel && {
      label: item.isEquipped ? unequipLabel : equipLabel,
      isWrite: true,
      isLoading: equipMutation.isPending,
      onPress: () => equipMutation.mutate(item, { onSuccess: onClose }),
    };
    return <ButtonRow closeLabel="Close" action={equipAction} onClose={onClose} />;
  }
  const buyAction = {
    variant: "purchase",
    icon: Coins,
    label: `Buy for ${formatCount(item.price, "point")}`,
    isWrite: true,
    disabled: !item.isOnSale,
    isLoading: buyMutation.isPending,
    onPress: () =>
      buyMutation.mutate(
        { itemId: item.id, expectedPrice: item.price },
        { onSuccess: completePurchase },
      ),
  };
  return (
    <>
      <RowCard>
        <BalanceRow label="Your points" amount={user.points} />
        {user.points >= item.price ? (
          <BalanceRow label="After buying" amount={user.points - item.price} />
        ) : (
          <BalanceRow label="Still to earn" amount={item.price - user.points} tone="danger" />
        )}
      </RowCard>
      <FieldError
        message={buyMutation.error && formatRequestError(buyMutation.error)}
        className="px-1"
      />
      <ButtonRow action={buyAction} onClose={onClose} />
    </>
  );
}

function BalanceRow({ label, amount, tone }) {
  return (
    <ListRow
      label={label}
      tone="textSecondary"
      trailing={
        <Typography variant="score" tone={tone}>
          {formatNumber(amount)}
        </Typography>
      }
    />
  );
}

function ButtonRow({ action, closeLabel = "Cancel", onClose }) {
  return (
    <View className={`mt-1 gap-2 ${useIsLargeText() ? "flex-col-reverse" : "flex-row"}`}>
      <ActionButton variant="secondary" label={closeLabel} className="grow" onPress={onClose} />
      {action && <ActionButton className="shrink grow-[2]" {...action} />}
    </View>
  );
}
