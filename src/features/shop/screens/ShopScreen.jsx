import { useState } from "react";
import { View } from "react-native";
import { IconButton, PressableArea, QueryBoundary, Screen, ScreenHeader } from "@shared/components";
import { formatCount } from "@shared/format";
import { useDisclosure } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useStaffAddAction } from "@shared/session";
import { ItemSheet } from "../components/ItemSheet";
import { PointAmount } from "../components/PriceLabel";
import { ShopCatalog } from "../components/ShopCatalog";
import { ShopSkeleton } from "../components/ShopSkeleton";
import { useBalance, useShopItems } from "../hooks/useShopQueries";

export function ShopScreen() {
  const addAction = useStaffAddAction("New item", () => openScreen("ShopItemEditor"));
  const itemsQuery = useShopItems();
  const balance = useBalance();
  const sheet = useDisclosure();
  const [selectedItemId, setSelectedItemId] = useState(null);
  const selectedItem = itemsQuery.data?.find((item) => item.id === selectedItemId);

  function selectItem(item) {
    setSelectedItemId(item.id);
    sheet.onOpen();
  }

  const header = (
    <ScreenHeader title="Shop">
      {addAction && <IconButton {...addAction} />}
      {balance !== undefined && (
        <PressableArea
          aria-label={`You have ${formatCount(balance, "point")}. Open the history`}
          className="mr-2 min-h-11 justify-center"
          onPress={() => openScreen("PointHistory")}
        >
          <View className="min-h-[34px] justify-center rounded-full border border-borderStrong px-3.5">
            <PointAmount amount={balance} />
          </View>
        </PressableArea>
      )}
    </ScreenHeader>
  );
  return (
    <Screen glow="gold" header={header}>
      <QueryBoundary query={itemsQuery} skeleton={<ShopSkeleton />}>
        <ShopCatalog
          query={itemsQuery}
          emptyAction={addAction}
          selectedItemId={sheet.isOpen ? selectedItemId : null}
          onSelect={selectItem}
        />
      </QueryBoundary>
      {selectedItem && <ItemSheet {...sheet} item={selectedItem} />}
    </Screen>
  );
}
