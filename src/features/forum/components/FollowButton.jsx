import { IconButton } from "@shared/components";
import { useFollowAction } from "../hooks/useFollowAction";

export function FollowButton({ topic }) {
  const followAction = useFollowAction(topic);
  return (
    <IconButton
      {...followAction}
      size={20}
      tone={topic.isFollowed ? "textAccent" : "textMuted"}
      isFilled={topic.isFollowed}
    />
  );
}
