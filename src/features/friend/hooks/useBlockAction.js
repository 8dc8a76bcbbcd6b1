import Ban from "lucide-react-native/icons/ban";
import { useRelationshipStatus } from "./useFriendQueries";
import { useRelationshipActions } from "./useRelationshipActions";

/**
 * Returns the ActionSheet action that blocks user after a confirmation, or unblocks a blocked one.
 *
 * @param {{ id: string, username: string }} user
 */
export function useBlockAction(user) {
  const isBlocked = useRelationshipStatus(user.id) === "blocked";
  const { blockUser, unblockUser } = useRelationshipActions(user);
  return {
    icon: Ban,
    isWrite: true,
    ...(isBlocked
      ? { label: `Unblock ${user.username}`, onPress: unblockUser }
      : { label: `Block ${user.username}`, tone: "danger", onPress: blockUser }),
  };
}
