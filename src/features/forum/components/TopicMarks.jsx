import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";
import { Icon, StatusBadge, UnreadCount } from "@shared/components";

/** The lock, and the "New" badge or the unread count. */
export function TopicMarks({ topic }) {
  return (
    <>
      {topic.locked && (
        <View accessible role="img" aria-label="Locked">
          <Icon icon={Lock} size={16} tone="textMuted" />
        </View>
      )}
      {topic.isNew ? <StatusBadge label="New" /> : <UnreadCount count={topic.unreadCount} />}
    </>
  );
}
