import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameDay } from "date-fns/isSameDay";

const MAX_GROUP_GAP_MINUTES = 5;

function isContinuedBy(message, nextMessage) {
  return (
    nextMessage?.isOwn === message.isOwn &&
    differenceInMinutes(nextMessage.createdAt, message.createdAt) < MAX_GROUP_GAP_MINUTES
  );
}

/** Returns the rows of a conversation: its messages with their dividers, then the pending ones. */
export function buildMessageRows(messages, pendingMessages, openedConversation) {
  const { lastMessageNumber, lastReadMessageNumber } = openedConversation;
  const firstUnreadMessage = messages.find(
    ({ isOwn, messageNumber }) =>
      !isOwn && messageNumber > lastReadMessageNumber && messageNumber <= lastMessageNumber,
  );
  return [
    ...messages.map((message, index) => ({
      id: message.id,
      message,
      isFirstOfDay: index === 0 || !isSameDay(message.createdAt, messages[index - 1].createdAt),
      isFirstUnread: message === firstUnreadMessage,
      isLastOfGroup: !isContinuedBy(message, messages[index + 1]),
    })),
    ...pendingMessages.map((pendingMessage) => ({ id: pendingMessage.draftKey, pendingMessage })),
  ];
}
