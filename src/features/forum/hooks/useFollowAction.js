import Star from "lucide-react-native/icons/star";
import { useToggleFollow } from "./useTopicMutations";

/** Returns the ActionSheet action that follows or unfollows topic. */
export function useFollowAction(topic) {
  const { mutate: toggleFollow } = useToggleFollow();
  return {
    icon: Star,
    label: topic.isFollowed ? "Unfollow topic" : "Follow topic",
    isWrite: true,
    onPress: () => toggleFollow(topic),
  };
}
