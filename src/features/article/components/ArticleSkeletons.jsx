import { View } from "react-native";
import { Skeleton, SkeletonBlock, TileGrid } from "@shared/components";

const PLACEHOLDER_KEYS = [1, 2, 3, 4, 5, 6];

/** A cover above lines of text, as an article and the news list begin. */
export function ArticleSkeleton() {
  return (
    <Skeleton className="gap-3 px-4 pt-1.5">
      <SkeletonBlock className="aspect-[2/1] rounded-hero" />
      <SkeletonBlock className="mb-3 h-6 w-4/5 rounded-full" />
      {PLACEHOLDER_KEYS.map((key) => (
        <View key={key} className="gap-2 pb-3">
          <SkeletonBlock className="h-3.5 rounded-full" />
          <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
        </View>
      ))}
    </Skeleton>
  );
}

export function CardListSkeleton({ columnCount }) {
  return (
    <Skeleton className="px-4 pt-1.5">
      <TileGrid columnCount={columnCount}>
        {PLACEHOLDER_KEYS.map((key) => (
          <SkeletonBlock key={key} className="h-52 rounded-card" />
        ))}
      </TileGrid>
    </Skeleton>
  );
}
