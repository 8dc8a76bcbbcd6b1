import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@shared/components";

export function MatchSkeleton() {
  return (
    <Skeleton className="gap-3 px-4 pt-3">
      <View className="h-[138px] flex-row items-center justify-around pb-10">
        <SkeletonBlock className="size-16 rounded-full" />
        <SkeletonBlock className="h-12 w-20 rounded-thumbnail" />
        <SkeletonBlock className="size-16 rounded-full" />
      </View>
      <TabBlocks />
    </Skeleton>
  );
}

/** For a team, clan, player or tournament: a picture beside a name, above tabs. */
export function RecordSkeleton() {
  return (
    <Skeleton className="gap-3 px-4 pt-1">
      <View className="flex-row items-center gap-4">
        <SkeletonBlock className="size-20 rounded-hero" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-6 w-3/5 rounded-full" />
          <SkeletonBlock className="h-3 w-2/5 rounded-full" />
        </View>
      </View>
      <TabBlocks />
    </Skeleton>
  );
}

function TabBlocks() {
  return (
    <>
      <View className="h-11 flex-row items-center justify-around border-b border-borderSubtle">
        {Array.from({ length: 3 }, (_, index) => (
          <SkeletonBlock key={index} className="h-3.5 w-16 rounded-full" />
        ))}
      </View>
      {Array.from({ length: 3 }, (_, index) => (
        <SkeletonBlock key={index} className="h-24 rounded-card" />
      ))}
    </>
  );
}
