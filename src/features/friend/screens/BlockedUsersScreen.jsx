import Ban from "lucide-react-native/icons/ban";
import { Screen, ScreenHeader, SignInPlaceholder } from "@shared/components";
import { useCurrentUser } from "@shared/session";
import { RelatedUserList } from "../components/RelatedUserList";
import { useBlockedUsers } from "../hooks/useFriendQueries";

const EMPTY_STATE = {
  icon: Ban,
  title: "Nobody is blocked",
  message:
    "Block a member from their profile to hide what they write and stop them contacting you.",
};

export function BlockedUsersScreen() {
  const isSignedIn = useCurrentUser() !== null;
  return (
    <Screen glow="teal" header={<ScreenHeader title="Blocked members" />}>
      {isSignedIn ? (
        <BlockedUserList />
      ) : (
        <SignInPlaceholder title="Your blocked members" message="Sign in to see this list." />
      )}
    </Screen>
  );
}

function BlockedUserList() {
  const query = useBlockedUsers();
  return <RelatedUserList query={query} emptyState={EMPTY_STATE} />;
}
