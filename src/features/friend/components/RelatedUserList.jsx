import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { AdAttachment } from "@features/marketplace";
import { IconButton, PaginatedList, QueryBoundary } from "@shared/components";
import { useRelationshipActions } from "../hooks/useRelationshipActions";
import { RelationshipButton } from "./RelationshipButton";
import { UserRow } from "./UserRow";

const DETAILS_BY_STATUS = {
  request_received: "Wants to be friends",
  request_sent: "Hasn’t answered yet",
};

const renderRow = ({ item }) => (
  <View key={item.id}>
    <RelatedUserRow user={item.user} status={item.status} />
    {item.adId && <AdAttachment adId={item.adId} className="mx-4 mb-2" />}
  </View>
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
