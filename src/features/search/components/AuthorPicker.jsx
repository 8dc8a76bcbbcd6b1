import { useIsFocused } from "@react-navigation/native";
import UserRound from "lucide-react-native/icons/user-round";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { ScrollView } from "react-native";
import {
  EmptyPlaceholder,
  IconButton,
  Screen,
  ScreenHeader,
  SearchField,
} from "@shared/components";
import { useAndroidBack, useSearchQuery } from "@shared/hooks";
import { ResultList } from "./ResultList";

/** Replaces the search screen while the user looks for the author to filter by. */
export function AuthorPicker({ onSelect, onCancel }) {
  const [searchText, setSearchText] = useState("");
  const searchQuery = useSearchQuery(searchText);
  useAndroidBack(useIsFocused(), onCancel);

  const header = (
    <ScreenHeader title="Choose an author" leading="none">
      <IconButton icon={X} label="Cancel" onPress={onCancel} />
    </ScreenHeader>
  );
  return (
    <Screen glow="blue" header={header}>
      <SearchField
        autoFocus
        placeholder="Find a member by name"
        className="mx-4"
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchQuery ? (
        <ResultList
          criteria={{ type: "users", q: searchQuery }}
          onSelect={({ user }) => onSelect(user)}
        />
      ) : (
        <ScrollView keyboardDismissMode="on-drag">
          <EmptyPlaceholder
            isCompact
            icon={UserRound}
            title="Who wrote it?"
            message="Type two or more characters of their nickname."
          />
        </ScrollView>
      )}
    </Screen>
  );
}
