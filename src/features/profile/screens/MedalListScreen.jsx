import Medal from "lucide-react-native/icons/medal";
import Pencil from "lucide-react-native/icons/pencil";
import { IconButton, StaffListScreen } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useIsModerator } from "@shared/session";
import { MedalRow } from "../components/MedalRow";
import { useDeleteMedal, useMedals } from "../hooks/useMedals";

const EMPTY_STATE = {
  icon: Medal,
  title: "No medals yet",
  message: "Moderators create them here and award them from a profile.",
};

export function MedalListScreen() {
  const Row = useIsModerator() ? EditableMedalRow : MedalRow;
  return (
    <StaffListScreen
      title="All medals"
      glow="gold"
      query={useMedals()}
      emptyState={EMPTY_STATE}
      skeletonClassName="h-16"
      addLabel="New medal"
      renderItem={({ item }) => <Row medal={item} />}
      onAdd={() => openScreen("MedalEditor")}
    />
  );
}

function EditableMedalRow({ medal }) {
  const deleteMutation = useDeleteMedal();
  const removal = {
    title: `Delete ${medal.name}?`,
    message: "Only a medal that nobody holds can be deleted.",
    confirmLabel: "Delete",
    onConfirm: () => deleteMutation.mutate(medal.id),
  };
  return (
    <MedalRow medal={medal} removal={removal}>
      <IconButton
        isWrite
        icon={Pencil}
        label={`Edit ${medal.name}`}
        size={20}
        onPress={() => openScreen("MedalEditor", { medalId: medal.id })}
      />
    </MedalRow>
  );
}
