import X from "lucide-react-native/icons/x";
import { IconButton, PaginatedList, QueryBoundary } from "@shared/components";
import { useRelationshipActions } from "../hooks/useRelationshipActions";
import { RelationshipButton } from "./RelationshipButton";
import { UserRow } from "./UserRow";

const DETAILS_BY_STATUS = {
  request_received: "Wants to be friends",
  request_sent: "Hasn’t answered yet",
};

const renderRow = ({ item }) => (
  <RelatedUserRow key={item.id} user={item.user} status={item.status} />
);

/** A query of RelatedUser items, each with the actions that its status allows. */
export function RelatedUserList({ query, emptyState }) {
  return (
    <QueryBoundary query={query}>
      <PaginatedList query={query} emptyState={emptyState} renderItem={renderRow} />
    </QueryBoundary>
  );
}

function RelatedUserRow({ user, status }) {
  const { declineRequest, isPending } = useRelationshipActions(user);
  return (
    <UserRow user={user} detail={DETAILS_BY_STATUS[status]}>
      {status === "request_received" && (
        <IconButton
          isWrite
          icon={X}
          label={`Decline ${user.username}`}
          tone="textMuted"
          disabled={isPending}
          onPress={declineRequest}
        />
      )}
      <RelationshipButton isCompact user={user} status={status} />
    </UserRow>
  );
}
