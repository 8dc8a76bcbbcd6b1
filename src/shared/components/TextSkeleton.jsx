import { Skeleton, SkeletonBlock } from "./Skeleton";

/** A title above lines of text. */
export function TextSkeleton({ lineCount = 6 }) {
  return (
    <Skeleton className="gap-3 p-4">
      <SkeletonBlock className="mb-2 h-7 w-3/5 rounded-full" />
      {Array.from({ length: lineCount }, (_, index) => (
        <SkeletonBlock
          key={index}
          className={`h-3.5 rounded-full ${index % 3 === 2 ? "mb-2 w-2/3" : ""}`}
        />
      ))}
    </Skeleton>
  );
}
