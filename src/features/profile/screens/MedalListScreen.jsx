import Medal from "lucide-react-native/icons/medal";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { StaffButton, StaffListScreen } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { MedalRow } from "../components/MedalRow";
import { useMedals } from "../hooks/useMedals";
import { useProfileAction } from "../hooks/useProfileMutations";
import { deleteMedal } from "../services/medalRequests";

const EMPTY_STATE = {
  icon: Medal,
  title: "No medals yet",
  message: "Moderators create them here and award them from a profile.",
};

export function MedalListScreen() {
  return (
    <StaffListScreen
      title="All medals"
      glow="gold"
      query={useMedals()}
      emptyState={EMPTY_STATE}
      skeletonClassName="h-16"
      addLabel="New medal"
      renderItem={({ item }) => <EditableMedalRow medal={item} />}
      onAdd={() => openScreen("MedalEditor")}
    />
  );
}

function EditableMedalRow({ medal }) {
  const { runAction } = useProfileAction();
  const confirmDeletion = () =>
    runAction(() => deleteMedal(medal.id), {
      title: `Delete ${medal.name}?`,
      message: "Only a medal that nobody holds can be deleted.",
      confirmLabel: "Delete",
    });

  return (
    <MedalRow medal={medal}>
      <StaffButton
        icon={Pencil}
        label={`Edit ${medal.name}`}
        size={20}
        onPress={() => openScreen("MedalEditor", { medalId: medal.id })}
      />
      <StaffButton
        icon={Trash}
        label={`Delete ${medal.name}`}
        size={20}
        tone="textMuted"
        onPress={confirmDeletion}
      />
    </MedalRow>
  );
}
