import { FlashList } from "@shopify/flash-list";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useCallback, useState } from "react";
import {
  EmptyPlaceholder,
  PageLoadIndicator,
  QueryBoundary,
  useRefreshControl,
} from "@shared/components";
import { useThreadPosts } from "../hooks/useForumQueries";
import { useIsTopicWritable } from "../hooks/useIsTopicWritable";
import { useReadTracking } from "../hooks/useReadTracking";
import { invalidateTopic } from "../services/forumCache";
import { PostItem } from "./PostItem";
import { ThreadSkeleton } from "./ThreadSkeleton";

// A post counts as seen when it is fully visible or covers this share of the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 250 };

/** Mounts the list once the pages around startPostNumber are loaded. A new `key` moves it to another post. */
export function PostList({ topic, startPostNumber, ...listProps }) {
  const pages = useThreadPosts(topic, startPostNumber);
  return (
    <QueryBoundary query={pages.query} skeleton={<ThreadSkeleton />}>
      {(posts) => (
        <LoadedPostList
          topic={topic}
          pages={pages}
          posts={posts}
          startPostNumber={startPostNumber}
          {...listProps}
        />
      )}
    </QueryBoundary>
  );
}

function findStartIndex(posts, startPostNumber) {
  const index = posts.findIndex((post) => post.postNumber >= startPostNumber);
  return index < 0 ? Math.max(0, posts.length - 1) : index;
}

function LoadedPostList({
  topic,
  openedTopic,
  pages,
  posts,
  startPostNumber,
  onOpenMenu,
  onVisiblePostChange,
}) {
  const [startIndex] = useState(() => findStartIndex(posts, startPostNumber));
  const isLoading = Boolean(pages.previousPage ?? pages.nextPage);
  const isTopicWritable = useIsTopicWritable(topic);
  const markPostSeen = useReadTracking(topic.id);
  const refreshControl = useRefreshControl(() => invalidateTopic(topic.id));

  function handleViewableItemsChanged({ viewableItems }) {
    const postNumbers = viewableItems.filter(({ item }) => item).map(({ item }) => item.postNumber);
    if (postNumbers.length > 0) {
      const highestPostNumber = Math.max(...postNumbers);
      markPostSeen(highestPostNumber);
      onVisiblePostChange(
        highestPostNumber >= topic.lastPostNumber ? highestPostNumber : Math.min(...postNumbers),
      );
    }
  }

  const renderPost = useCallback(
    ({ item }) => (
      <PostItem
        post={item}
        topicTitle={openedTopic.title}
        isTopicWritable={isTopicWritable}
        unreadCount={
          item.postNumber === openedTopic.firstUnreadPostNumber ? openedTopic.unreadCount : 0
        }
        onOpenMenu={onOpenMenu}
      />
    ),
    [isTopicWritable, onOpenMenu, openedTopic],
  );

  return (
    <FlashList
      data={posts}
      initialScrollIndex={startIndex}
      keyExtractor={(post) => post.id}
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      renderItem={renderPost}
      viewabilityConfig={VIEWABILITY_CONFIG}
      ListEmptyComponent={isLoading ? null : NoPosts}
      ListHeaderComponent={pages.previousPage && <PageLoadIndicator query={pages.previousPage} />}
      ListFooterComponent={pages.nextPage && <PageLoadIndicator query={pages.nextPage} />}
      onStartReached={pages.loadPreviousPage}
      onStartReachedThreshold={1}
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={1}
      onViewableItemsChanged={handleViewableItemsChanged}
    />
  );
}

function NoPosts() {
  return (
    <EmptyPlaceholder
      isCompact
      icon={EyeOff}
      title="No posts to show"
      message="They were removed, or are by members you blocked."
    />
  );
}
