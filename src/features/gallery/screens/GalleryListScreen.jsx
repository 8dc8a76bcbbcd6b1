import Images from "lucide-react-native/icons/images";
import { StaffListScreen } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useResourceList } from "@shared/query";
import { GalleryCard } from "../components/GalleryCard";
import { PictureOfDayCard } from "../components/PictureOfDayCard";
import { invalidateGalleryQueries } from "../services/galleryCache";
import { GALLERIES } from "../services/galleryResources";

export function GalleryListScreen({ route }) {
  const isMemories = route.params?.kind === "memories";
  const kind = isMemories ? "memories" : "gallery";
  return (
    <StaffListScreen
      title={isMemories ? "Memory albums" : "Galleries"}
      glow="ember"
      query={useResourceList(GALLERIES, { kind })}
      onRefresh={invalidateGalleryQueries}
      emptyState={{
        icon: Images,
        title: "No albums yet",
        message: "Photos from LANs and meet-ups will appear here.",
      }}
      skeletonClassName="h-[200px]"
      addLabel="New album"
      ListHeaderComponent={isMemories ? null : PictureOfDayCard}
      renderItem={({ item }) => <GalleryCard gallery={item} />}
      onAdd={() => openScreen("GalleryEditor", { kind })}
    />
  );
}
