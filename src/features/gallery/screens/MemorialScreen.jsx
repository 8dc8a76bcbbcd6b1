import { View } from "react-native";
import { CommentList } from "@features/comment";
import { QueryBoundary, Screen, ScreenHeader, SectionHeader, Typography } from "@shared/components";
import { MarkupBody } from "@shared/markup";
import { openScreen } from "@shared/navigation";
import { useResourceList, useResourceRow } from "@shared/query";
import { GalleryMenu } from "../components/GalleryMenu";
import { PageSkeleton } from "../components/PageSkeleton";
import { PhotoStrip } from "../components/PhotoStrip";
import { Portrait } from "../components/Portrait";
import { invalidateGalleryQueries } from "../services/galleryCache";
import { buildGalleryPhotosResource, GALLERIES } from "../services/galleryResources";

export function MemorialScreen({ route }) {
  const { galleryId } = route.params;
  const memorialQuery = useResourceRow(GALLERIES, galleryId);
  const header = (
    <ScreenHeader isCompact title="In memoriam">
      {memorialQuery.data && <GalleryMenu gallery={memorialQuery.data} />}
    </ScreenHeader>
  );
  return (
    <Screen isKeyboardAvoiding backdrop={false} header={header}>
      <QueryBoundary query={memorialQuery} skeleton={<PageSkeleton />}>
        {(memorial) => (
          <CommentList
            targetType="gallery"
            targetId={galleryId}
            header={<MemorialContent memorial={memorial} />}
            onRefresh={invalidateGalleryQueries}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function MemorialContent({ memorial }) {
  const { data: photos = [] } = useResourceList(buildGalleryPhotosResource(memorial.id));
  return (
    <View className="gap-4 px-4 pt-2">
      <View className="items-center gap-1">
        <Portrait uri={memorial.coverUrl} size={120} />
        <Typography role="heading" variant="display" className="mt-2 text-center">
          {memorial.title}
        </Typography>
        <Typography tone="textMuted" className="text-center">
          {memorial.subtitle}
        </Typography>
        <View className="mt-3 h-px w-12 bg-borderStrong" />
      </View>
      <MarkupBody nodes={memorial.bodyNodes} tone="textSecondary" />
      <PhotoStrip
        photos={photos}
        photoCount={memorial.photoCount}
        tileCount={3}
        onShowAll={() => openScreen("Gallery", { galleryId: memorial.id })}
      />
      <SectionHeader title="Memories and condolences" />
    </View>
  );
}
