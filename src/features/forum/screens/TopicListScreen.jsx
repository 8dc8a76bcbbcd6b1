import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useCallback, useState } from "react";
import { ListDetailLayout, Screen, ScreenHeader, useDetailSelection } from "@shared/components";
import { NewTopicButton } from "../components/NewTopicButton";
import { ThreadView } from "../components/ThreadView";
import { TopicFilterBar } from "../components/TopicFilterBar";
import { TopicList } from "../components/TopicList";
import { useSections } from "../hooks/useForumQueries";
import { seedTopic } from "../services/forumCache";

const NO_SELECTION_STATE = {
  icon: MessagesSquare,
  title: "Pick a topic",
  message: "It opens here, at your first unread post.",
};

export function TopicListScreen({ route }) {
  const { sectionId, filter: initialFilter = "all" } = route.params ?? {};
  const [filter, setFilter] = useState(initialFilter);
  const { selectedParams, openDetail } = useDetailSelection("Thread");
  const sectionTitle =
    useSections().data?.find((section) => section.id === sectionId)?.title ?? "Topics";

  const openTopic = useCallback(
    (topic) => {
      seedTopic(topic);
      openDetail({ topicId: topic.id });
    },
    [openDetail],
  );

  const header = (
    <ScreenHeader title={sectionId ? sectionTitle : "All topics"}>
      <NewTopicButton sectionId={sectionId} />
    </ScreenHeader>
  );
  return (
    <ListDetailLayout
      emptyState={NO_SELECTION_STATE}
      detail={selectedParams && <ThreadView key={selectedParams.topicId} {...selectedParams} />}
    >
      <Screen glow="blue" header={header}>
        <TopicFilterBar sectionId={sectionId} filter={filter} onChange={setFilter} />
        <TopicList
          key={filter}
          sectionId={sectionId}
          filter={filter}
          selectedTopicId={selectedParams?.topicId}
          onOpen={openTopic}
        />
      </Screen>
    </ListDetailLayout>
  );
}
