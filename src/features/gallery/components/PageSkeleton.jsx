import { Skeleton, SkeletonBlock } from "@shared/components";

/** A picture above two lines of text. */
export function PageSkeleton() {
  return (
    <Skeleton className="gap-3 px-4 pt-1">
      <SkeletonBlock className="aspect-[1.6] rounded-hero" />
      <SkeletonBlock className="h-4 w-4/5 rounded-full" />
      <SkeletonBlock className="h-3 w-2/5 rounded-full" />
    </Skeleton>
  );
}
