import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { Card, confirmAction, IconButton, ListRow, StaffListScreen } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useSections } from "../hooks/useForumQueries";
import { useDeleteSection } from "../hooks/useStaffMutations";
import { SECTION_KINDS } from "../services/sectionKinds";

const EMPTY_STATE = { title: "No sections yet", message: "Members need one before they can post." };

export function SectionAdminScreen() {
  return (
    <StaffListScreen
      title="Forum sections"
      glow="blue"
      query={useSections()}
      emptyState={EMPTY_STATE}
      skeletonClassName="h-14"
      addLabel="New section"
      renderItem={({ item }) => <SectionRow section={item} />}
      onAdd={() => openScreen("SectionEditor")}
    />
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
