import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { ActionButton, ChipGroup, Screen, ScreenHeader, Typography } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useResourceList } from "@shared/query";
import { PhotoGrid } from "../components/PhotoGrid";
import { MEMORY_PHOTOS } from "../services/galleryResources";
import { YEAR_FILTER_OPTIONS } from "../services/years";

export function MemoryPhotosScreen({ route }) {
  const [year, setYear] = useState(route.params?.year);
  const header = (
    <ScreenHeader title="Photos">
      <ActionButton
        isCompact
        variant="outline"
        label="Albums"
        className="mr-2"
        onPress={() => openScreen("GalleryList", { kind: "memories" })}
      />
    </ScreenHeader>
  );
  return (
    <Screen glow="ember" header={header}>
      <ChipGroup options={YEAR_FILTER_OPTIONS} value={year} onChange={setYear} />
      <PhotoGrid
        key={year}
        query={useResourceList(MEMORY_PHOTOS, { year })}
        emptyState={{
          icon: Images,
          title: "No photos yet",
          message: year ? "Try another year." : "Photos from the early years will be kept here.",
        }}
        ListHeaderComponent={
          <Typography variant="footnote" tone="textSecondary" className="px-4 pb-3 pt-1">
            Recognise someone? Open the photo’s people and tell us who it is.
          </Typography>
        }
      />
    </Screen>
  );
}
