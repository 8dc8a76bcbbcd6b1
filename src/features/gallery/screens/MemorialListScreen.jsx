import Flame from "lucide-react-native/icons/flame";
import { PressableArea, StaffListScreen, Typography } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useResourceList } from "@shared/query";
import { Portrait } from "../components/Portrait";
import { GALLERIES } from "../services/galleryResources";

export function MemorialListScreen() {
  return (
    <StaffListScreen
      title="In memoriam"
      backdrop={false}
      query={useResourceList(GALLERIES, { kind: "memoriam" })}
      emptyState={{ isCompact: true, icon: Flame, title: "There are no pages here" }}
      skeletonClassName="h-48"
      addLabel="New page"
      ListHeaderComponent={
        <Typography tone="textMuted" className="px-4 pb-5 pt-2 text-center">
          For the members who are no longer with us.
        </Typography>
      }
      renderItem={({ item }) => <MemorialRow memorial={item} />}
      onAdd={() => openScreen("GalleryEditor", { kind: "memoriam" })}
    />
  );
}

function MemorialRow({ memorial }) {
  return (
    <PressableArea
      className="mx-8 items-center gap-1 border-t border-borderSubtle py-7"
      onPress={() => openScreen("Memorial", { galleryId: memorial.id })}
    >
      <Portrait uri={memorial.coverUrl} size={88} />
      <Typography variant="headline" className="mt-2 text-center">
        {memorial.title}
      </Typography>
      <Typography variant="footnote" tone="textMuted" className="text-center">
        {memorial.subtitle}
      </Typography>
    </PressableArea>
  );
}
