import Mail from "lucide-react-native/icons/mail";
import SquarePen from "lucide-react-native/icons/square-pen";
import { useState } from "react";
import {
  ChipGroup,
  IconButton,
  ListDetailLayout,
  Screen,
  ScreenHeader,
  SearchField,
  SignInPlaceholder,
  useDetailSelection,
} from "@shared/components";
import { useSearchQuery } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { ConversationList } from "../components/ConversationList";
import { ConversationView } from "../components/ConversationView";
import { MessageSearchResults } from "../components/MessageSearchResults";

const FILTER_OPTIONS = [
  { value: "inbox", label: "Inbox" },
  { value: "unread", label: "Unread" },
  { value: "archived", label: "Archived" },
];

const NO_SELECTION_STATE = {
  icon: Mail,
  title: "Pick a conversation",
  message: "It opens here, at the newest message.",
};

export function ConversationListScreen() {
  if (useCurrentUser() !== null) {
    return <Inbox />;
  }
  return (
    <Screen glow="teal" header={<ScreenHeader title="Messages" leading="none" />}>
      <SignInPlaceholder
        title="Chat with your friends"
        message="Sign in to read and send private messages."
      />
    </Screen>
  );
}

function Inbox() {
  const [filter, setFilter] = useState("inbox");
  const [searchText, setSearchText] = useState("");
  const searchQuery = useSearchQuery(searchText);
  const { selectedParams, openDetail } = useDetailSelection("Conversation");
  const { userId, messageId } = selectedParams ?? {};

  const header = (
    <ScreenHeader title="Messages" leading="none">
      <IconButton icon={SquarePen} label="New message" onPress={() => openScreen("FriendList")} />
    </ScreenHeader>
  );
  return (
    <ListDetailLayout
      emptyState={NO_SELECTION_STATE}
      detail={selectedParams && <ConversationView key={messageId ?? userId} {...selectedParams} />}
    >
      <Screen glow="teal" header={header}>
        <SearchField
          placeholder="Search all conversations"
          className="mx-4 mb-1.5"
          value={searchText}
          onChangeText={setSearchText}
        />
        {searchQuery ? (
          <MessageSearchResults
            key={searchQuery}
            searchQuery={searchQuery}
            selectedMessageId={messageId}
            onOpen={openDetail}
          />
        ) : (
          <>
            <ChipGroup options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
            <ConversationList
              key={filter}
              filter={filter}
              selectedUserId={userId}
              onOpen={openDetail}
            />
          </>
        )}
      </Screen>
    </ListDetailLayout>
  );
}
