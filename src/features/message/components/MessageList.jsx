import { FlashList } from "@shopify/flash-list";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useMemo, useState } from "react";
import { ScrollView } from "react-native";
import { EmptyPlaceholder, PageLoadIndicator, QueryBoundary } from "@shared/components";
import { useConversationMessages } from "../hooks/useMessageQueries";
import { useMessageReadTracking } from "../hooks/useMessageReadTracking";
import { usePendingMessages } from "../hooks/usePendingMessages";
import { buildMessageRows } from "../services/messageRows";
import { ConversationSkeleton } from "./ConversationSkeleton";
import { MessageItem } from "./MessageItem";
import { PendingMessageItem } from "./PendingMessageItem";

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 250 };
// A new message scrolls into view when the list is within this share of its height from the end.
const AUTOSCROLL_THRESHOLD = 0.2;

/** Opens at targetMessage, or else at the newest message. A new `key` opens it elsewhere. */
export function MessageList(props) {
  const { conversation, targetMessage } = props;
  const pages = useConversationMessages(
    conversation,
    targetMessage?.messageNumber ?? conversation.lastMessageNumber,
  );
  return (
    <QueryBoundary query={pages.query} skeleton={<ConversationSkeleton />}>
      {(messages) => <LoadedMessageList {...props} messages={messages} pages={pages} />}
    </QueryBoundary>
  );
}

function LoadedMessageList({ listRef, conversation, targetMessage, messages, pages, onOpenMenu }) {
  const { user } = conversation;
  // The unread divider stays where it was on opening while the read position advances.
  const [openedConversation] = useState(conversation);
  const [targetIndex] = useState(() => messages.findIndex(({ id }) => id === targetMessage?.id));
  const [seenMessageNumber, setSeenMessageNumber] = useState(0);
  const pendingMessages = usePendingMessages(user.id, messages);
  const rows = useMemo(
    () => buildMessageRows(messages, pendingMessages, openedConversation),
    [messages, openedConversation, pendingMessages],
  );
  const hasReachedEnd =
    targetIndex < 0 || seenMessageNumber >= openedConversation.lastMessageNumber;
  useMessageReadTracking(conversation, seenMessageNumber);

  function handleViewableItemsChanged({ viewableItems }) {
    const messageNumbers = viewableItems.map(({ item }) => item?.message?.messageNumber ?? 0);
    setSeenMessageNumber((seenNumber) => Math.max(seenNumber, ...messageNumbers));
  }

  const renderRow = ({ item: { id, pendingMessage, ...row } }) =>
    pendingMessage ? (
      <PendingMessageItem userId={user.id} pendingMessage={pendingMessage} />
    ) : (
      <MessageItem
        {...row}
        otherUsername={user.username}
        isHighlighted={id === targetMessage?.id}
        onOpenMenu={onOpenMenu}
      />
    );

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyPlaceholder
          isCompact
          icon={MessageCircle}
          title="No messages yet"
          message={conversation.canSend && `Say hello to ${user.username}.`}
        />
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={rows}
      getItemType={(row) => (row.pendingMessage ? "pending" : "message")}
      initialScrollIndex={targetIndex < 0 ? undefined : targetIndex}
      keyExtractor={(row) => row.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{
        startRenderingFromBottom: targetIndex < 0,
        autoscrollToBottomThreshold: hasReachedEnd ? AUTOSCROLL_THRESHOLD : undefined,
      }}
      renderItem={renderRow}
      viewabilityConfig={VIEWABILITY_CONFIG}
      ListHeaderComponent={pages.previousPage && <PageLoadIndicator query={pages.previousPage} />}
      ListFooterComponent={pages.nextPage && <PageLoadIndicator query={pages.nextPage} />}
      onStartReached={pages.loadPreviousPage}
      onStartReachedThreshold={0.5}
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={0.5}
      onViewableItemsChanged={handleViewableItemsChanged}
    />
  );
}
