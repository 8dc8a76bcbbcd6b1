import { ScrollView } from "react-native";
import { CompactTopicRow } from "@features/forum";
import {
  EmptyPlaceholder,
  QueryBoundary,
  RowCard,
  Screen,
  SectionHeader,
  useRefreshControl,
} from "@shared/components";
import { openTab } from "@shared/navigation";
import { useRefetchOnFocus } from "@shared/query";
import { HomeHeader } from "../components/HomeHeader";
import { useHomeFeed } from "../hooks/useHomeFeed";

export function HomeFeedScreen() {
  const feedQuery = useHomeFeed();
  const refreshControl = useRefreshControl(feedQuery.refetch);
  useRefetchOnFocus(feedQuery);

  return (
    <Screen glow="green" header={<HomeHeader />}>
      <QueryBoundary query={feedQuery}>
        {({ activeTopics }) => (
          <ScrollView refreshControl={refreshControl} contentContainerClassName="grow px-4 pb-6">
            <SectionHeader
              title="Active topics"
              linkLabel="Forum"
              onLinkPress={() => openTab("ForumTab")}
            />
            <RowCard>
              {activeTopics.length === 0 && <EmptyPlaceholder isCompact title="No topics yet" />}
              {activeTopics.map((topic) => (
                <CompactTopicRow key={topic.id} topic={topic} />
              ))}
            </RowCard>
          </ScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
