import { QueryBoundary, Screen, ScreenHeader } from "@shared/components";
import { ThreadSkeleton } from "../components/ThreadSkeleton";
import { ThreadView } from "../components/ThreadView";
import { usePost } from "../hooks/useForumQueries";

/** Opens a thread at the post that a quote, a shared link or another feature refers to. */
export function PostScreen({ route }) {
  const postQuery = usePost(route.params.postId);
  const post = postQuery.data;
  if (post) {
    return <ThreadView key={post.id} topicId={post.topicId} postNumber={post.postNumber} />;
  }
  return (
    <Screen glow="blue" header={<ScreenHeader isCompact title="Topic" />}>
      <QueryBoundary query={postQuery} skeleton={<ThreadSkeleton />} />
    </Screen>
  );
}
