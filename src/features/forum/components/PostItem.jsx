import { memo } from "react";
import { Keyboard, Pressable, View } from "react-native";
import {
  formatUnreadCount,
  LONG_PRESS_DELAY_MS,
  Typography,
  UnreadDivider,
} from "@shared/components";
import { playHaptic } from "@shared/feedback";
import { ImageGrid } from "@shared/images";
import { MarkupBody } from "@shared/markup";
import { PostFooter } from "./PostFooter";
import { PostHeader } from "./PostHeader";

/** A positive unreadCount draws the unread divider above the post. */
export const PostItem = memo(function PostItem({
  post,
  topicTitle,
  isTopicWritable,
  unreadCount,
  onOpenMenu,
}) {
  function openMenu() {
    playHaptic("medium");
    Keyboard.dismiss();
    onOpenMenu(post);
  }

  if (post.isDeleted) {
    return (
      <View className="border-b border-borderSubtle p-4">
        <Typography tone="textMuted">The first post was deleted by its author.</Typography>
      </View>
    );
  }
  return (
    <View className="border-b border-borderSubtle">
      {unreadCount > 0 && (
        <UnreadDivider
          label={`${formatUnreadCount(unreadCount)} unread ${unreadCount === 1 ? "post" : "posts"}`}
          className="mt-2 px-4"
        />
      )}
      {/* Screen readers reach the menu through the footer's button, so the links inside stay focusable. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="gap-2 px-4 pb-1 pt-3.5"
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={openMenu}
      >
        <PostHeader post={post} />
        <MarkupBody key={post.id} nodes={post.bodyNodes} />
        <ImageGrid images={post.images} onLongPress={openMenu} />
        <PostFooter
          post={post}
          topicTitle={topicTitle}
          isTopicWritable={isTopicWritable}
          onOpenMenu={openMenu}
        />
      </Pressable>
    </View>
  );
});
