import MessagesSquare from "lucide-react-native/icons/messages-square";
import X from "lucide-react-native/icons/x";
import { ScrollView } from "react-native";
import { GroupLabel, IconButton, ListRow, RowCard, Screen, ScreenHeader } from "@shared/components";
import { openTab } from "@shared/navigation";

export function MenuScreen({ navigation }) {
  const header = (
    <ScreenHeader title="Menu" leading="none">
      <IconButton icon={X} label="Close" onPress={navigation.goBack} />
    </ScreenHeader>
  );
  return (
    <Screen glow="violet" header={header}>
      <ScrollView contentContainerClassName="px-4 pb-6">
        <GroupLabel title="Read" />
        <RowCard>
          <ListRow
            hasChevron
            icon={MessagesSquare}
            label="Forum"
            onPress={() => openTab("ForumTab")}
          />
        </RowCard>
      </ScrollView>
    </Screen>
  );
}
