import { useIsFocused } from "@react-navigation/native";
import UserRound from "lucide-react-native/icons/user-round";
import X from "lucide-react-native/icons/x";
import {
  EmptyPlaceholder,
  IconButton,
  PressableArea,
  Screen,
  ScreenHeader,
  UserIdentity,
  UserSearch,
} from "@shared/components";
import { useAndroidBack } from "@shared/hooks";

/** Replaces the search screen while the user looks for the author to filter by. */
export function AuthorPicker({ onSelect, onCancel }) {
  useAndroidBack(useIsFocused(), onCancel);

  const renderUser = (user) => (
    <PressableArea className="px-4 pb-2.5 pt-4" onPress={() => onSelect(user)}>
      <UserIdentity user={user} isLinked={false} />
    </PressableArea>
  );
  const header = (
    <ScreenHeader title="Choose an author" leading="none">
      <IconButton icon={X} label="Cancel" onPress={onCancel} />
    </ScreenHeader>
  );
  return (
    <Screen glow="blue" header={header}>
      <UserSearch autoFocus renderUser={renderUser}>
        <EmptyPlaceholder
          isCompact
          icon={UserRound}
          title="Who wrote it?"
          message="Type two or more characters of their nickname."
        />
      </UserSearch>
    </Screen>
  );
}
