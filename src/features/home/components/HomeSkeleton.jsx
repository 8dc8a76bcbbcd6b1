import { View } from "react-native";
import { SectionHeader, Skeleton, SkeletonBlock } from "@shared/components";

const INDEXES = [0, 1, 2];

export function HomeSkeleton() {
  return (
    <Skeleton className="px-4">
      <SkeletonBlock className="mb-1.5 h-[166px] rounded-hero" />
      <SectionHeader title="Live matches" />
      <View className="mb-1.5 flex-row gap-2">
        {INDEXES.map((index) => (
          <SkeletonBlock key={index} className="h-[90px] w-[168px] rounded-card" />
        ))}
      </View>
      <SectionHeader title="Top news" />
      {INDEXES.map((index) => (
        <View key={index} className="mb-3 flex-row items-center gap-3">
          <SkeletonBlock className="h-[66px] w-[104px] rounded-thumbnail" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 rounded-full" />
            <SkeletonBlock className="h-2.5 w-1/2 rounded-full" />
          </View>
        </View>
      ))}
      <SectionHeader title="Active topics" />
      <SkeletonBlock className="h-[186px] rounded-card" />
    </Skeleton>
  );
}
