import { memo, useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Icon, Typography } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { requireWriteAccess } from "@shared/session";
import { getArchiveAction } from "../services/archiveActions";
import { ConversationRow } from "./ConversationRow";

const ACTION_WIDTH = 68;

function formatPreview({ isOwn, text, hasImage }) {
  const content = text || (hasImage ? "Sent a photo" : "Sent a message");
  return isOwn ? `You: ${content}` : content;
}

/** A swipe past the action's width archives. Screen readers get the same action from the row. */
export const SwipeableConversation = memo(function SwipeableConversation({
  conversation,
  isSelected,
  onOpen,
  onToggleArchive,
}) {
  const { user, isArchived, lastMessage, unreadCount } = conversation;
  const swipeableRef = useRef(null);
  // The release that ends a swipe can also arrive as a press.
  const isSwipedRef = useRef(false);
  const isLargeText = useIsLargeText();
  const action = getArchiveAction(isArchived);

  async function toggleArchive() {
    if (!requireWriteAccess() || !(await onToggleArchive(conversation))) {
      swipeableRef.current?.close();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={(progress, translation) => (
        <SwipeAction {...action} translation={translation} />
      )}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableWillOpen={toggleArchive}
      onSwipeableClose={() => (isSwipedRef.current = false)}
    >
      <ConversationRow
        user={user}
        sentAt={lastMessage.createdAt}
        unreadCount={unreadCount}
        isSelected={isSelected}
        accessibilityActions={[{ name: "toggleArchive", label: action.label }]}
        onAccessibilityAction={toggleArchive}
        onPress={() => !isSwipedRef.current && onOpen({ userId: user.id })}
      >
        <Typography
          variant="footnote"
          tone={unreadCount > 0 ? "text" : "textMuted"}
          numberOfLines={isLargeText ? 2 : 1}
        >
          {formatPreview(lastMessage)}
        </Typography>
      </ConversationRow>
    </Swipeable>
  );
});

/** The row is translucent, so the action slides in beside it instead of lying under it. */
function SwipeAction({ icon, label, translation }) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get() + ACTION_WIDTH }],
  }));
  return (
    <Animated.View aria-hidden style={[{ width: ACTION_WIDTH }, slideStyle]}>
      <View className="flex-1 items-center justify-center gap-1 bg-accent">
        <Icon icon={icon} tone="onAccent" />
        <Typography variant="tabLabel" tone="onAccent">
          {label}
        </Typography>
      </View>
    </Animated.View>
  );
}
