import { memo, useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { useAnimatedReaction, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon, Typography } from "@shared/components";
import { playHaptic } from "@shared/feedback";
import { useIsLargeText } from "@shared/hooks";
import { requireWriteAccess } from "@shared/session";
import { useRowCollapse } from "../hooks/useRowCollapse";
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
  const { rowProps, collapseRow, expandRow } = useRowCollapse();

  function restoreRow() {
    swipeableRef.current?.close();
    expandRow();
  }

  async function toggleArchive() {
    if (!requireWriteAccess()) {
      return restoreRow();
    }
    await collapseRow();
    if (!(await onToggleArchive(conversation))) {
      restoreRow();
    }
  }

  return (
    <View className="overflow-hidden">
      <Animated.View {...rowProps}>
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
      </Animated.View>
    </View>
  );
});

/** The row is translucent, so the action slides in beside it instead of lying under it. */
function SwipeAction({ icon, label, translation }) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get() + ACTION_WIDTH }],
  }));
  useAnimatedReaction(
    () => Math.round(translation.get()) <= -ACTION_WIDTH,
    (isRevealed, wasRevealed) => {
      if (isRevealed && !wasRevealed) scheduleOnRN(playHaptic, "light");
    },
  );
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
