import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@shared/components";

export function ThreadSkeleton({ postCount = 5 }) {
  return (
    <Skeleton>
      {Array.from({ length: postCount }, (_, index) => (
        <View key={index} className="gap-3 border-t border-borderSubtle p-4">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="size-10 rounded-full" />
            <SkeletonBlock className="h-3.5 w-32 rounded-full" />
          </View>
          <SkeletonBlock className="h-3 rounded-full" />
          <SkeletonBlock className="h-3 w-3/5 rounded-full" />
          <SkeletonBlock className="h-[30px] w-14 rounded-full" />
        </View>
      ))}
    </Skeleton>
  );
}
