import { ThreadView } from "../components/ThreadView";

export function ThreadScreen({ route }) {
  const { topicId, postNumber } = route.params;
  return <ThreadView key={`${topicId}:${postNumber}`} topicId={topicId} postNumber={postNumber} />;
}
