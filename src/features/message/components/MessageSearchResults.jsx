import Search from "lucide-react-native/icons/search";
import { PaginatedList, QueryBoundary, SearchSnippet } from "@shared/components";
import { useMessageSearch } from "../hooks/useMessageQueries";
import { ConversationRow } from "./ConversationRow";

const EMPTY_STATE = {
  icon: Search,
  isCompact: true,
  title: "No messages found",
  message: "Try fewer words, or the start of a word.",
};

export function MessageSearchResults({ searchQuery, selectedMessageId, onOpen }) {
  const query = useMessageSearch(searchQuery);

  const renderMatch = ({ item: match }) => (
    <ConversationRow
      user={match.user}
      sentAt={match.createdAt}
      isSelected={match.id === selectedMessageId}
      onPress={() => onOpen({ userId: match.user.id, messageId: match.id })}
    >
      <SearchSnippet prefix={match.isOwn ? "You: " : ""} parts={match.snippet} />
    </ConversationRow>
  );

  return (
    <QueryBoundary query={query}>
      <PaginatedList query={query} emptyState={EMPTY_STATE} renderItem={renderMatch} />
    </QueryBoundary>
  );
}
