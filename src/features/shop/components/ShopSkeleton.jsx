import { SectionHeader, Skeleton, SkeletonBlock, TileGrid } from "@shared/components";

export function ShopSkeleton() {
  return (
    <Skeleton className="px-4 pt-1">
      <SkeletonBlock className="mb-1 h-16 rounded-card" />
      <SectionHeader title="Hats" />
      <TileGrid columnCount={3}>
        {Array.from({ length: 6 }, (_, index) => (
          <SkeletonBlock key={index} className="h-[134px] rounded-card" />
        ))}
      </TileGrid>
    </Skeleton>
  );
}
