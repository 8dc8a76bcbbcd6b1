import { useState } from "react";
import { Animated } from "react-native";
import { QueryBoundary, Screen } from "@shared/components";
import { useProfile, useProfileRefreshOnFocus } from "../hooks/useProfileQueries";
import { ProfileCover } from "./ProfileCover";
import { ProfileList } from "./ProfileList";
import { ProfileSkeleton } from "./ProfileSkeleton";
import { ProfileToolbar } from "./ProfileToolbar";

const COVER_FADE_DISTANCE = 100;

/** The whole profile screen. `isTabRoot` removes the back button. */
export function ProfileView({ userId, isTabRoot = false }) {
  const profileQuery = useProfile(userId);
  const profile = profileQuery.data;
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const interpolateScroll = (inputRange, outputRange) =>
    scrollOffset.interpolate({ inputRange, outputRange, extrapolate: "clamp" });
  useProfileRefreshOnFocus(userId);

  return (
    <Screen
      backdrop={
        <ProfileCover
          uri={profile?.coverUrl}
          opacity={interpolateScroll([0, COVER_FADE_DISTANCE], [1, 0])}
        />
      }
      header={
        <ProfileToolbar
          userId={userId}
          user={profile?.user}
          hasBackButton={!isTabRoot}
          titleOpacity={interpolateScroll([COVER_FADE_DISTANCE, 1.5 * COVER_FADE_DISTANCE], [0, 1])}
        />
      }
    >
      <QueryBoundary query={profileQuery} skeleton={<ProfileSkeleton />}>
        <ProfileList
          profile={profile}
          onScroll={({ nativeEvent }) => scrollOffset.setValue(nativeEvent.contentOffset.y)}
        />
      </QueryBoundary>
    </Screen>
  );
}
