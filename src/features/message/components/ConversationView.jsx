import { useCallback, useRef, useState } from "react";
import { View } from "react-native";
import { useMutedNotification } from "@features/notification";
import { QueryBoundary, Screen, ScreenHeader } from "@shared/components";
import { playHaptic } from "@shared/feedback";
import { useDisclosure } from "@shared/hooks";
import { useConversation, useMessage } from "../hooks/useMessageQueries";
import { ConversationFooter } from "./ConversationFooter";
import { ConversationHeader } from "./ConversationHeader";
import { ConversationSkeleton } from "./ConversationSkeleton";
import { MessageList } from "./MessageList";
import { MessageMenu } from "./MessageMenu";

/** The conversation with userId, as a screen or a tablet's detail pane. It opens at messageId when that is given. */
export function ConversationView({ userId, messageId, onArchive }) {
  const query = useConversation(userId);
  useMutedNotification("message", userId);

  const header = query.data ? (
    <ConversationHeader conversation={query.data} onArchive={onArchive} />
  ) : (
    <ScreenHeader isCompact title="Conversation" />
  );
  return (
    <Screen isKeyboardAvoiding glow="teal" header={header}>
      <QueryBoundary query={query} skeleton={<ConversationSkeleton />}>
        {(conversation) => (
          <ConversationContent conversation={conversation} messageId={messageId} />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ConversationContent({ conversation, messageId }) {
  const listRef = useRef(null);
  const [targetMessageId, setTargetMessageId] = useState(messageId);
  const targetQuery = useMessage(targetMessageId);
  const [menuMessage, setMenuMessage] = useState(null);
  const { onOpen: showMenu, ...menu } = useDisclosure();

  const openMenu = useCallback(
    (message) => {
      playHaptic("medium");
      setMenuMessage(message);
      showMenu();
    },
    [showMenu],
  );

  function showNewestMessages() {
    setTargetMessageId(undefined);
    listRef.current?.scrollToEnd();
  }

  return (
    <>
      <View className="flex-1 border-y border-borderSubtle">
        <QueryBoundary
          query={targetMessageId ? targetQuery : { data: null }}
          skeleton={<ConversationSkeleton />}
        >
          {(targetMessage) => (
            <MessageList
              key={targetMessageId}
              listRef={listRef}
              conversation={conversation}
              targetMessage={targetMessage}
              onOpenMenu={openMenu}
            />
          )}
        </QueryBoundary>
      </View>
      <ConversationFooter conversation={conversation} onSend={showNewestMessages} />
      {menuMessage && <MessageMenu {...menu} message={menuMessage} />}
    </>
  );
}
