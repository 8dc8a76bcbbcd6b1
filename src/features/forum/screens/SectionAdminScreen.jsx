import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import {
  Card,
  confirmAction,
  IconButton,
  ListRow,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { SECTION_KINDS } from "../components/SectionCard";
import { useSections } from "../hooks/useForumQueries";
import { useDeleteSection } from "../hooks/useStaffMutations";

const ADD_ACTION = { icon: Plus, label: "New section", onPress: () => openScreen("SectionEditor") };
const EMPTY_STATE = {
  title: "No sections yet",
  message: "Members need one before they can post.",
  action: ADD_ACTION,
};

export function SectionAdminScreen() {
  const sectionsQuery = useSections();
  const header = (
    <ScreenHeader title="Forum sections">
      <IconButton surface="accent" tone="onAccent" {...ADD_ACTION} />
    </ScreenHeader>
  );
  return (
    <Screen glow="blue" header={header}>
      <QueryBoundary query={sectionsQuery}>
        <PaginatedList
          query={sectionsQuery}
          emptyState={EMPTY_STATE}
          renderItem={({ item }) => <SectionRow section={item} />}
        />
      </QueryBoundary>
    </Screen>
  );
}

function SectionRow({ section }) {
  const { mutate: deleteSection } = useDeleteSection();
  const { icon, title: groupTitle } = SECTION_KINDS[section.kind];

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: `Delete ${section.title}?`,
      message: "Only a section without topics can be deleted.",
      confirmLabel: "Delete",
    });
    if (isConfirmed) deleteSection(section.id);
  }

  return (
    <Card className="mx-4 mt-2 flex-row items-center pr-1">
      <View className="flex-1">
        <ListRow
          icon={icon}
          label={section.title}
          description={groupTitle}
          onPress={() => openScreen("SectionEditor", { sectionId: section.id })}
        />
      </View>
      {section.kind !== "team" && (
        <IconButton
          isWrite
          icon={Trash}
          label={`Delete ${section.title}`}
          size={20}
          tone="textMuted"
          onPress={confirmDeletion}
        />
      )}
    </Card>
  );
}
