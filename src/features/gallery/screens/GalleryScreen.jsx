import Images from "lucide-react-native/icons/images";
import { View } from "react-native";
import { Screen, ScreenHeader } from "@shared/components";
import { formatCount, joinDetails } from "@shared/format";
import { MarkupBody } from "@shared/markup";
import { useResourceList, useResourceRow } from "@shared/query";
import { useIsModerator } from "@shared/session";
import { buildAddPhotosAction, GalleryMenu } from "../components/GalleryMenu";
import { PhotoGrid } from "../components/PhotoGrid";
import { invalidateGalleryQueries } from "../services/galleryCache";
import { buildGalleryPhotosResource, GALLERIES } from "../services/galleryResources";

export function GalleryScreen({ route }) {
  const { galleryId } = route.params;
  const gallery = useResourceRow(GALLERIES, galleryId).data;
  const photosQuery = useResourceList(buildGalleryPhotosResource(galleryId));
  const isModerator = useIsModerator();

  const header = (
    <ScreenHeader
      isCompact
      title={gallery?.title ?? "Album"}
      subtitle={gallery && joinDetails(gallery.subtitle, formatCount(gallery.photoCount, "photo"))}
    >
      {gallery && <GalleryMenu gallery={gallery} />}
    </ScreenHeader>
  );
  return (
    <Screen glow="ember" header={header}>
      <PhotoGrid
        query={photosQuery}
        onRefresh={invalidateGalleryQueries}
        emptyState={{
          icon: Images,
          title: "No photos yet",
          message: "This album is still being put together.",
          action: isModerator && gallery && buildAddPhotosAction(gallery),
        }}
        ListHeaderComponent={
          <View className="px-4 pb-3">
            <MarkupBody nodes={gallery?.bodyNodes ?? []} tone="textSecondary" />
          </View>
        }
      />
    </Screen>
  );
}
