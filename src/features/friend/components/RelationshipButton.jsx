import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { ActionButton } from "@shared/components";
import { useRelationshipActions } from "../hooks/useRelationshipActions";

/** The main action for a known RelationshipStatus. Other props go to ActionButton. */
export function RelationshipButton({ user, status, ...buttonProps }) {
  const actions = useRelationshipActions(user);
  const propsByStatus = {
    none: { label: "Add friend", icon: UserRoundPlus, onPress: actions.sendRequest },
    request_sent: { label: "Requested", icon: Clock, onPress: actions.withdrawRequest },
    request_received: {
      label: "Accept",
      icon: Check,
      variant: "confirm",
      onPress: actions.acceptRequest,
    },
    friends: { label: "Friends", icon: UserRoundCheck, onPress: actions.removeFriend },
    blocked: { label: "Unblock", icon: Ban, onPress: actions.unblockUser },
  };
  return (
    <ActionButton
      isWrite
      variant="secondary"
      isLoading={actions.isPending}
      {...propsByStatus[status]}
      {...buttonProps}
    />
  );
}
