import { Skeleton, SkeletonBlock } from "@shared/components";

const BUBBLE_CLASS_NAMES = [
  "h-10 w-3/5",
  "h-16 w-2/3 self-end",
  "h-10 w-2/5",
  "h-10 w-1/2",
  "h-10 w-1/3 self-end",
  "h-16 w-3/4",
];

export function ConversationSkeleton() {
  return (
    <Skeleton className="gap-4 p-4">
      {BUBBLE_CLASS_NAMES.map((className) => (
        <SkeletonBlock key={className} className={`rounded-hero ${className}`} />
      ))}
    </Skeleton>
  );
}
