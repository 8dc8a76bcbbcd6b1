import { useMutation } from "@tanstack/react-query";
import { playHaptic, showToast } from "@shared/feedback";
import { queryClient } from "@shared/query";
import { updateCachedTopic } from "../services/forumCache";
import { FORUM_KEY } from "../services/forumQueryKeys";
import { markAllTopicsRead, setTopicFollowed } from "../services/forumRequests";

export function useToggleFollow() {
  return useMutation({
    mutationFn: (topic) => setTopicFollowed(topic.id, !topic.isFollowed),
    // Mutations of one scope run in order, so the last tap decides.
    scope: { id: "topicFollow" },
    onMutate: (topic) => {
      playHaptic("selection");
      updateCachedTopic(topic.id, { isFollowed: !topic.isFollowed });
    },
    onError: (error, topic) => updateCachedTopic(topic.id, { isFollowed: topic.isFollowed }),
  });
}

export function useMarkAllRead(sectionId) {
  return useMutation({
    mutationFn: () => markAllTopicsRead(sectionId),
    onSuccess: () => {
      showToast("All topics marked as read");
      return queryClient.invalidateQueries({ queryKey: FORUM_KEY });
    },
  });
}
