import { useMutation } from "@tanstack/react-query";
import { playHaptic, showToast } from "@shared/feedback";
import { invalidateTopic, updateCachedPost } from "../services/forumCache";
import { deletePost, setReaction } from "../services/forumRequests";
import { replaceOwnReaction } from "../services/reactions";

/** Returns the function that sets the user's reaction to targetPost. Choosing the current kind removes it. */
export function useSetReaction(targetPost) {
  // The post is a variable of the mutation, because a recycled row may show another post before it settles.
  const { mutate } = useMutation({
    mutationFn: ({ post, kind }) => setReaction(post.id, kind),
    // Mutations of one scope run in order, so the last choice decides.
    scope: { id: "postReaction" },
    onMutate: ({ post, kind }) => {
      playHaptic("light");
      updateCachedPost(post, replaceOwnReaction(post, kind));
    },
    onSuccess: (reactionState, { post }) => updateCachedPost(post, reactionState),
    onError: (error, { post }) =>
      updateCachedPost(post, { reactions: post.reactions, ownReaction: post.ownReaction }),
  });
  return (kind) =>
    mutate({ post: targetPost, kind: kind === targetPost.ownReaction ? null : kind });
}

export function useDeletePost() {
  return useMutation({
    mutationFn: (post) => deletePost(post.id),
    onSuccess: (result, post) => {
      showToast("Post deleted");
      invalidateTopic(post.topicId);
    },
  });
}
