import Check from "lucide-react-native/icons/check";
import Coins from "lucide-react-native/icons/coins";
import { View } from "react-native";
import { Icon, StatusBadge, Typography } from "@shared/components";
import { formatCount, formatNumber } from "@shared/format";
import { ITEM_KINDS } from "../services/itemKinds";

export function PointAmount({ amount }) {
  return (
    <IconLabel
      icon={Coins}
      tone="gold"
      text={formatNumber(amount)}
      aria-label={formatCount(amount, "point")}
    />
  );
}

/** An item's price, or its state when it cannot be bought. */
export function PriceLabel({ item }) {
  if (item.isOwned) {
    return (
      <IconLabel
        icon={Check}
        tone="textAccent"
        text={item.isEquipped ? ITEM_KINDS[item.kind].equippedLabel : "Owned"}
      />
    );
  }
  return item.isOnSale ? (
    <PointAmount amount={item.price} />
  ) : (
    <StatusBadge variant="neutral" label="Off sale" />
  );
}

function IconLabel({ icon, tone, text, ...textProps }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} size={14} tone={tone} />
      <Typography variant="label" tone={tone} {...textProps}>
        {text}
      </Typography>
    </View>
  );
}
