import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@shared/components";

export function ProfileSkeleton() {
  return (
    <Skeleton className="gap-3 px-4 pt-[68px]">
      <View className="flex-row items-end gap-4">
        <SkeletonBlock className="size-[94px] rounded-full" />
        <View className="flex-1 gap-2 pb-2">
          <SkeletonBlock className="h-6 w-2/5 rounded-full" />
          <SkeletonBlock className="h-3 w-3/5 rounded-full" />
        </View>
      </View>
      <SkeletonBlock className="my-1 h-3.5 w-4/5 rounded-full" />
      <SkeletonBlock className="h-12 rounded-control" />
      <SkeletonBlock className="h-16 rounded-card" />
      <SkeletonBlock className="h-32 rounded-card" />
    </Skeleton>
  );
}
