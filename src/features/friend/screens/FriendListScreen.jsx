import Ban from "lucide-react-native/icons/ban";
import Search from "lucide-react-native/icons/search";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useState } from "react";
import {
  ChipGroup,
  IconButton,
  Screen,
  ScreenHeader,
  SearchField,
  SignInPlaceholder,
} from "@shared/components";
import { joinDetails } from "@shared/format";
import { useSearchQuery } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { OwnFriendList } from "../components/OwnFriendList";
import { RelatedUserList } from "../components/RelatedUserList";
import { useFriendCandidates, useFriendRequests } from "../hooks/useFriendQueries";

const NO_REQUESTS_STATE = {
  icon: UserRoundPlus,
  title: "No open requests",
  message: "Requests that you send or receive wait here.",
};

const NO_CANDIDATES_STATE = {
  icon: Search,
  isCompact: true,
  title: "Nobody by that name",
  message: "Check the spelling, or try the start of the nickname.",
};

/** The route parameter `filter` is "friends" or "requests". */
export function FriendListScreen({ route }) {
  const currentUser = useCurrentUser();
  const header = (
    <ScreenHeader title="Friends">
      {currentUser && (
        <IconButton icon={Ban} label="Blocked members" onPress={() => openScreen("BlockedUsers")} />
      )}
    </ScreenHeader>
  );
  return (
    <Screen glow="teal" header={header}>
      {currentUser ? (
        <FriendBrowser userId={currentUser.id} initialFilter={route.params?.filter} />
      ) : (
        <SignInPlaceholder title="Find your teammates" message="Sign in to add friends." />
      )}
    </Screen>
  );
}

function FriendBrowser({ userId, initialFilter = "friends" }) {
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState("");
  const searchQuery = useSearchQuery(searchText);
  const requestsQuery = useFriendRequests();
  const receivedRequests = requestsQuery.data?.filter(
    ({ status }) => status === "request_received",
  );
  const filterOptions = [
    { value: "friends", label: "All friends" },
    { value: "requests", label: joinDetails("Requests", receivedRequests?.length) },
  ];

  return (
    <>
      <SearchField
        placeholder="Find a member by name"
        className="mx-4 mb-1.5"
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchQuery ? (
        <CandidateList key={searchQuery} searchQuery={searchQuery} />
      ) : (
        <>
          <ChipGroup options={filterOptions} value={filter} onChange={setFilter} />
          {filter === "requests" ? (
            <RelatedUserList query={requestsQuery} emptyState={NO_REQUESTS_STATE} />
          ) : (
            <OwnFriendList userId={userId} />
          )}
        </>
      )}
    </>
  );
}

function CandidateList({ searchQuery }) {
  const query = useFriendCandidates(searchQuery);
  return <RelatedUserList query={query} emptyState={NO_CANDIDATES_STATE} />;
}
