import Medal from "lucide-react-native/icons/medal";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { IconButton, PaginatedList, QueryBoundary, Screen, ScreenHeader } from "@shared/components";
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
  const medalsQuery = useMedals();
  const isModerator = useIsModerator();
  const Row = isModerator ? EditableMedalRow : MedalRow;
  const header = (
    <ScreenHeader title="All medals">
      {isModerator && (
        <IconButton
          isWrite
          icon={Plus}
          label="New medal"
          onPress={() => openScreen("MedalEditor")}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen glow="gold" header={header}>
      <QueryBoundary query={medalsQuery}>
        <PaginatedList
          query={medalsQuery}
          emptyState={EMPTY_STATE}
          renderItem={({ item }) => <Row medal={item} />}
        />
      </QueryBoundary>
    </Screen>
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
