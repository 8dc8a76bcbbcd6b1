import { PressableArea, Typography, UserAvatar } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { seedTopic } from "../services/forumCache";
import { TopicMarks } from "./TopicMarks";

function openThread(topic) {
  seedTopic(topic);
  openScreen("Thread", { topicId: topic.id });
}

/** A topic as a row of a RowCard. `leading` replaces the author's avatar. */
export function CompactTopicRow({ topic, leading, isSelected, onOpen = openThread }) {
  const isLargeText = useIsLargeText();
  return (
    <PressableArea
      aria-selected={isSelected}
      className={`min-h-[46px] flex-row items-center gap-2.5 px-3 py-2 ${isSelected ? "bg-selectedRow" : "bg-transparent"}`}
      onPress={() => onOpen(topic)}
    >
      {leading ?? <UserAvatar user={topic.author} size={26} />}
      <Typography variant="label" numberOfLines={isLargeText ? undefined : 2} className="flex-1">
        {topic.title}
      </Typography>
      <TopicMarks topic={topic} />
    </PressableArea>
  );
}
