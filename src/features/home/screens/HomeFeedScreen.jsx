import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { ScrollView } from "react-native";
import { QueryBoundary, Screen, useRefreshControl } from "@shared/components";
import { useRefetchOnFocus } from "@shared/query";
import { HomeHeader } from "../components/HomeHeader";
import { HomeSections } from "../components/HomeSections";
import { HomeSkeleton } from "../components/HomeSkeleton";
import { useHomeFeed } from "../hooks/useHomeQueries";

export function HomeFeedScreen() {
  const feedQuery = useHomeFeed();
  const refreshControl = useRefreshControl(feedQuery.refetch);
  const scrollViewRef = useRef(null);
  useRefetchOnFocus(feedQuery);
  useScrollToTop(scrollViewRef);

  return (
    <Screen glow="green" header={<HomeHeader />}>
      <QueryBoundary query={feedQuery} skeleton={<HomeSkeleton />}>
        <ScrollView
          ref={scrollViewRef}
          refreshControl={refreshControl}
          contentContainerClassName="grow px-4 pb-6"
        >
          <HomeSections feed={feedQuery.data} />
        </ScrollView>
      </QueryBoundary>
    </Screen>
  );
}
