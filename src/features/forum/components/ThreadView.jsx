import { useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import { QueryBoundary, Screen, ScreenHeader } from "@shared/components";
import { useDisclosure } from "@shared/hooks";
import { useTopic } from "../hooks/useForumQueries";
import { useSentReplyStore } from "../store/useSentReplyStore";
import { PageSlider } from "./PageSlider";
import { PostList } from "./PostList";
import { PostMenu } from "./PostMenu";
import { QuoteSheet } from "./QuoteSheet";
import { ReplyBar } from "./ReplyBar";
import { ThreadHeader } from "./ThreadHeader";
import { ThreadSkeleton } from "./ThreadSkeleton";

/** A thread, as a screen or a tablet's detail pane. It opens at postNumber, or else at the first unread post. */
export function ThreadView({ topicId, postNumber }) {
  const topicQuery = useTopic(topicId);
  const topic = topicQuery.data;
  const [menuPost, setMenuPost] = useState(null);
  const [quotedPost, setQuotedPost] = useState(null);
  // Held here so that the thread resumes at the same post when signing in reloads its content.
  const [visiblePostNumber, setVisiblePostNumber] = useState(postNumber);
  const quoteSheet = useDisclosure();

  function openQuoteSheet() {
    setQuotedPost(menuPost);
    quoteSheet.onOpen();
  }

  const header = topic ? <ThreadHeader topic={topic} /> : <ScreenHeader isCompact title="Topic" />;
  return (
    <View className="flex-1">
      <View aria-hidden={menuPost !== null} collapsable={false} className="flex-1">
        <Screen isKeyboardAvoiding glow="blue" header={header}>
          <QueryBoundary query={topicQuery} skeleton={<ThreadSkeleton />}>
            <ThreadContent
              topic={topic}
              visiblePostNumber={visiblePostNumber}
              setVisiblePostNumber={setVisiblePostNumber}
              onOpenMenu={setMenuPost}
            />
          </QueryBoundary>
        </Screen>
      </View>
      {topic && menuPost && (
        <PostMenu
          topic={topic}
          post={menuPost}
          onQuotePart={openQuoteSheet}
          onClose={() => setMenuPost(null)}
        />
      )}
      {topic && quotedPost && <QuoteSheet {...quoteSheet} topic={topic} post={quotedPost} />}
    </View>
  );
}

function ThreadContent({ topic, visiblePostNumber, setVisiblePostNumber, onOpenMenu }) {
  // The unread divider stays where it was on opening while the read position advances.
  const [openedTopic] = useState(topic);
  const [start, setStart] = useState({
    postNumber: visiblePostNumber || topic.firstUnreadPostNumber,
    jumpCount: 0,
  });

  const jumpToPost = useCallback(
    (postNumber) => {
      setStart(({ jumpCount }) => ({ postNumber, jumpCount: jumpCount + 1 }));
      setVisiblePostNumber(postNumber);
    },
    [setVisiblePostNumber],
  );
  useEffect(
    () =>
      useSentReplyStore.subscribe(
        (reply) => reply.topicId === topic.id && jumpToPost(reply.postNumber),
      ),
    [jumpToPost, topic.id],
  );

  return (
    <>
      <View className="flex-1 border-t border-borderSubtle">
        <PostList
          key={start.jumpCount}
          topic={topic}
          openedTopic={openedTopic}
          startPostNumber={start.postNumber}
          onOpenMenu={onOpenMenu}
          onVisiblePostChange={setVisiblePostNumber}
        />
      </View>
      <View className="border-t border-borderSubtle">
        <PageSlider
          postNumber={visiblePostNumber || start.postNumber}
          lastPostNumber={topic.lastPostNumber}
          onJump={jumpToPost}
        />
        <ReplyBar topic={topic} />
      </View>
    </>
  );
}
