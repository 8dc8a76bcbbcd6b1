import Tag from "lucide-react-native/icons/tag";
import { View } from "react-native";
import {
  Card,
  CoverImage,
  PaginatedList,
  QueryBoundary,
  Skeleton,
  SkeletonBlock,
  TileGrid,
  Typography,
} from "@shared/components";
import { formatAge, joinDetails } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { useAdList } from "../hooks/useAdQueries";
import { AdPrice } from "./AdPrice";

// With each tile's own padding, this makes the screen's gutter.
const CONTENT_STYLE = { paddingHorizontal: 10, paddingBottom: 10 };

export function AdGrid({ filter, emptyState, selectedAdId, onOpen }) {
  const query = useAdList(filter);
  const columnCount = useIsLargeText() ? 1 : 2;
  return (
    <QueryBoundary query={query} skeleton={<AdGridSkeleton />}>
      <PaginatedList
        query={query}
        numColumns={columnCount}
        contentContainerStyle={CONTENT_STYLE}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <AdTile
            ad={item}
            isSelected={item.id === selectedAdId}
            onPress={() => onOpen({ adId: item.id })}
          />
        )}
      />
    </QueryBoundary>
  );
}

function AdTile({ ad, isSelected, onPress }) {
  return (
    <View className={`grow rounded-hero p-1.5 ${isSelected ? "bg-selectedRow" : "bg-transparent"}`}>
      <Card className="grow" onPress={onPress}>
        <CoverImage uri={ad.photos[0]?.thumbnailUrl} icon={Tag} className="aspect-[3/2]" />
        <View className="grow gap-0.5 px-3 py-2.5">
          <AdPrice ad={ad} isSold={ad.status === "sold"} />
          <Typography variant="label" numberOfLines={2} className="grow">
            {ad.title}
          </Typography>
          <Typography variant="metadata" tone="textMuted" numberOfLines={1} className="pt-1">
            {joinDetails(ad.seller.username, formatAge(ad.createdAt))}
          </Typography>
        </View>
      </Card>
    </View>
  );
}

function AdGridSkeleton() {
  return (
    <Skeleton className="px-4 pt-1.5">
      <TileGrid columnCount={2}>
        {Array.from({ length: 6 }, (_, index) => (
          <SkeletonBlock key={index} className="h-52 rounded-card" />
        ))}
      </TileGrid>
    </Skeleton>
  );
}
