import Star from "lucide-react-native/icons/star";
import { IconButton } from "@shared/components";
import { useToggleFollow } from "../hooks/useTopicMutations";

export function FollowButton({ topic }) {
  const { mutate: toggleFollow } = useToggleFollow();
  return (
    <IconButton
      isWrite
      icon={Star}
      size={20}
      label={topic.isFollowed ? "Unfollow topic" : "Follow topic"}
      tone={topic.isFollowed ? "textAccent" : "textMuted"}
      isFilled={topic.isFollowed}
      onPress={() => toggleFollow(topic)}
    />
  );
}
