import { Skeleton, SkeletonBlock } from "./Skeleton";

export function CardSkeleton() {
  return (
    <Skeleton className="gap-3 px-4 pt-1">
      <SkeletonBlock className="h-40 rounded-card" />
      <SkeletonBlock className="h-36 rounded-card" />
      <SkeletonBlock className="h-24 rounded-card" />
      <SkeletonBlock className="h-24 rounded-card" />
    </Skeleton>
  );
}
