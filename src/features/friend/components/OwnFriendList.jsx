import Ellipsis from "lucide-react-native/icons/ellipsis";
import Mail from "lucide-react-native/icons/mail";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import UsersRound from "lucide-react-native/icons/users-round";
import { useState } from "react";
import { ActionSheet, IconButton, PaginatedList, QueryBoundary } from "@shared/components";
import { useDisclosure } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useBlockAction } from "../hooks/useBlockAction";
import { useFriends } from "../hooks/useFriendQueries";
import { useRelationshipActions } from "../hooks/useRelationshipActions";
import { UserRow } from "./UserRow";

const EMPTY_STATE = {
  icon: UsersRound,
  title: "No friends yet",
  message: "Type a nickname above. Your old teammates are probably still here.",
};

export function OwnFriendList({ userId }) {
  const query = useFriends(userId);
  const [menuFriend, setMenuFriend] = useState(null);
  const menu = useDisclosure();

  function openMenu(friend) {
    setMenuFriend(friend);
    menu.onOpen();
  }

  const renderFriend = ({ item: friend }) => (
    <UserRow user={friend}>
      <IconButton
        icon={Mail}
        label={`Message ${friend.username}`}
        size={20}
        surface="control"
        onPress={() => openScreen("Conversation", { userId: friend.id })}
      />
      <IconButton
        icon={Ellipsis}
        label={`Actions for ${friend.username}`}
        tone="textMuted"
        onPress={() => openMenu(friend)}
      />
    </UserRow>
  );

  return (
    <QueryBoundary query={query}>
      <PaginatedList query={query} emptyState={EMPTY_STATE} renderItem={renderFriend} />
      {menuFriend && <FriendMenu {...menu} friend={menuFriend} />}
    </QueryBoundary>
  );
}

function FriendMenu({ friend, ...sheetProps }) {
  const { removeFriend } = useRelationshipActions(friend);
  const actions = [
    { icon: UserRoundMinus, label: "Remove friend", isWrite: true, onPress: removeFriend },
    useBlockAction(friend),
  ];
  return <ActionSheet {...sheetProps} title={friend.username} actions={actions} />;
}
