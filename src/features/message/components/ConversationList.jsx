import { useScrollToTop } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import MailOpen from "lucide-react-native/icons/mail-open";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useRef } from "react";
import { PaginatedList, QueryBoundary } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useConversations } from "../hooks/useMessageQueries";
import { useToggleArchive } from "../hooks/useToggleArchive";
import { SwipeableConversation } from "./SwipeableConversation";

const EMPTY_STATES = {
  inbox: {
    title: "No messages — add friends to chat",
    message: "Your old teammates are probably still here.",
    action: {
      label: "Find friends",
      icon: UserRoundPlus,
      isWrite: true,
      onPress: () => openScreen("FriendList"),
    },
  },
  unread: {
    icon: MailOpen,
    title: "All caught up",
    message: "You’ve read every message in your inbox.",
  },
  archived: {
    icon: Archive,
    title: "Nothing archived",
    message: "Swipe a conversation left to keep it here until its next message.",
  },
};

export function ConversationList({ filter, selectedUserId, onOpen }) {
  const query = useConversations(filter);
  const toggleArchive = useToggleArchive();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const renderConversation = ({ item }) => (
    <SwipeableConversation
      // FlashList recycles rows, and the next conversation must not start swiped open.
      key={item.id}
      conversation={item}
      isSelected={item.user.id === selectedUserId}
      onOpen={onOpen}
      onToggleArchive={toggleArchive}
    />
  );

  return (
    <QueryBoundary query={query}>
      <PaginatedList
        ref={listRef}
        query={query}
        emptyState={EMPTY_STATES[filter]}
        renderItem={renderConversation}
      />
    </QueryBoundary>
  );
}
