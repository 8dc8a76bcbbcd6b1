import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import { ScrollView, View } from "react-native";
import {
  Card,
  EmptyPlaceholder,
  PressableArea,
  RemoteImage,
  SectionHeader,
  TileGrid,
  Typography,
  useRefreshControl,
} from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { refreshCurrentUser, useCurrentUser } from "@shared/session";
import { PriceLabel } from "./PriceLabel";

const GROUPS = [
  { kind: "hat", title: "Hats", columnCount: 3, Tile: HatTile },
  { kind: "other", title: "Profile covers", columnCount: 2, Tile: CoverTile },
];

export function ShopCatalog({ query, emptyAction, selectedItemId, onSelect }) {
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), refreshCurrentUser()]),
  );
  const listItems = (kind) => query.data.filter((item) => item.kind === kind);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerClassName="grow gap-1 px-4 pb-6 pt-1"
    >
      {query.data.length === 0 && (
        <EmptyPlaceholder
          icon={ShoppingBag}
          title="The shelves are empty"
          message="Keep collecting points. They don’t expire."
          action={emptyAction}
        />
      )}
      {listItems("gold_nick").map((item) => (
        <GoldNicknameCard key={item.id} item={item} onPress={() => onSelect(item)} />
      ))}
      {GROUPS.filter(({ kind }) => listItems(kind).length > 0).map(
        ({ kind, title, columnCount, Tile }) => (
          <View key={kind}>
            <SectionHeader title={title} />
            <TileGrid columnCount={columnCount}>
              {listItems(kind).map((item) => (
                <View key={item.id} className="grow">
                  <Tile item={item} onPress={() => onSelect(item)} />
                  {item.id === selectedItemId && (
                    <View className="absolute inset-0 rounded-card border-2 border-gold" />
                  )}
                </View>
              ))}
            </TileGrid>
          </View>
        ),
      )}
    </ScrollView>
  );
}

function GoldNicknameCard({ item, onPress }) {
  const isLargeText = useIsLargeText();
  const username = useCurrentUser()?.username ?? "You";
  return (
    <PressableArea
      className="min-h-16 flex-row flex-wrap content-center items-center gap-x-3 rounded-card border border-goldBorder bg-goldTint px-3 py-2"
      onPress={onPress}
    >
      <Typography variant="display" tone="gold" className="max-w-full">
        {username}
      </Typography>
      <View className={isLargeText ? "w-full" : "min-w-24 flex-1"}>
        <Typography variant="label">{item.name}</Typography>
        <Typography variant="metadata" tone="textSecondary">
          Buy once, keep forever
        </Typography>
      </View>
      <PriceLabel item={item} />
    </PressableArea>
  );
}

function HatTile({ item, onPress }) {
  return (
    <Card className="min-h-[134px] grow items-center justify-center gap-0.5 p-2" onPress={onPress}>
      <RemoteImage uri={item.imageUrl} contentFit="contain" className="mb-1.5 h-16 w-full" />
      <Typography variant="label" className="text-center">
        {item.name}
      </Typography>
      <PriceLabel item={item} />
    </Card>
  );
}

function CoverTile({ item, onPress }) {
  return (
    <Card className="grow" onPress={onPress}>
      <RemoteImage uri={item.imageUrl} className="aspect-[2/1] w-full bg-controlBackground" />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-3 py-2.5">
        <Typography variant="label">{item.name}</Typography>
        <PriceLabel item={item} />
      </View>
    </Card>
  );
}
