import { useRelationshipStatus } from "../hooks/useFriendQueries";
import { RelationshipButton } from "./RelationshipButton";

/**
 * Add friend, Requested, Accept, Friends or Unblock; nothing for one's own account.
 * Other props go to ActionButton.
 *
 * @param {{ user: { id: string, username: string } }} props
 */
export function FriendActionButton({ user, ...buttonProps }) {
  const status = useRelationshipStatus(user.id);
  if (status === "self") {
    return null;
  }
  return (
    <RelationshipButton
      user={user}
      status={status ?? "none"}
      disabled={status === undefined}
      {...buttonProps}
    />
  );
}
