import { useMutation } from "@tanstack/react-query";
import { playHaptic, showToast } from "@shared/feedback";
import { getPageNumber, queryClient } from "@shared/query";
import { invalidateTopic, updateCachedPost } from "../services/forumCache";
import { buildPostPageKey } from "../services/forumQueryKeys";
import { deletePost, setReaction } from "../services/forumRequests";
import { replaceOwnReaction } from "../services/reactions";

const REACTION_SCOPE = { id: "postReaction" };

/** Call it while a mutation settles: that mutation still counts as pending. */
function hasQueuedReaction(postId) {
  const pendingCount = queryClient.isMutating({
    predicate: ({ options, state }) =>
      options.scope === REACTION_SCOPE && state.variables.post.id === postId,
  });
  return pendingCount > 1;
}

/** Keeps the optimistic state of a later choice, whose own response will replace it. */
function settleReaction(post, { reactions, ownReaction }) {
  if (!hasQueuedReaction(post.id)) {
    updateCachedPost(post, { reactions, ownReaction });
  }
}

/** Returns the function that sets the user's reaction to targetPost. Choosing the current kind removes it. */
export function useSetReaction(targetPost) {
  // The post is a variable of the mutation, because a recycled row may show another post before it settles.
  const { mutate } = useMutation({
    mutationFn: ({ post, kind }) => setReaction(post.id, kind),
    // Mutations of one scope run in order, so the last choice decides.
    scope: REACTION_SCOPE,
    onMutate: ({ post, kind }) => {
      playHaptic("light");
      updateCachedPost(post, replaceOwnReaction(post, kind));
    },
    onSuccess: (reactionState, { post }) => settleReaction(post, reactionState),
    onError: (error, { post }) => {
      settleReaction(post, post);
      // post may hold an earlier optimistic choice that failed too.
      queryClient.invalidateQueries({
        queryKey: buildPostPageKey(post.topicId, getPageNumber(post.postNumber)),
      });
    },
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
