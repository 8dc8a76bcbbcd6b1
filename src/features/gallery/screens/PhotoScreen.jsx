import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";
import { CommentList } from "@features/comment";
import {
  IconButton,
  PressableArea,
  QueryBoundary,
  RemoteImage,
  Screen,
  ScreenHeader,
  SectionHeader,
  Typography,
} from "@shared/components";
import { ResourceMenu } from "@shared/forms";
import { useDisclosure } from "@shared/hooks";
import { ImageViewer } from "@shared/images";
import { useShareLink } from "@shared/links";
import { openScreen } from "@shared/navigation";
import { useResourceRow } from "@shared/query";
import { PageSkeleton } from "../components/PageSkeleton";
import { TagSection } from "../components/TagSection";
import { invalidateGalleryQueries } from "../services/galleryCache";
import { PHOTOS } from "../services/galleryResources";
import { describePhoto } from "../services/galleryText";
/** @import * as Api from "@shared/http/schema" */

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 3;

export function PhotoScreen({ navigation, route }) {
  const { photoId } = route.params;
  const detailQuery = useResourceRow(PHOTOS, photoId);
  const photo = detailQuery.data?.photo;
  const shareLink = useShareLink();

  const header = (
    <ScreenHeader isCompact title="Photo">
      {photo && (
        <>
          <IconButton
            icon={Share}
            label="Share"
            onPress={() => shareLink({ title: describePhoto(photo), path: `photos/${photoId}` })}
          />
          <ResourceMenu
            resource={PHOTOS}
            rowId={photoId}
            noun="photo"
            deleteMessage="Its tags and comments go with it."
            actions={[
              {
                icon: CalendarPlus,
                label: "Make picture of the day",
                isWrite: true,
                onPress: () => openScreen("PictureDayEditor", { photoId }),
              },
            ]}
            onEdit={() => openScreen("PhotoEditor", { photoId })}
            onDeleted={navigation.goBack}
          />
        </>
      )}
    </ScreenHeader>
  );
  return (
    <Screen isKeyboardAvoiding glow="ember" header={header}>
      <QueryBoundary query={detailQuery} skeleton={<PageSkeleton />}>
        {(detail) => (
          <CommentList
            key={photoId}
            targetType="photo"
            targetId={photoId}
            header={
              <PhotoContent
                detail={detail}
                onSelect={(id) => navigation.setParams({ photoId: id })}
              />
            }
            onRefresh={invalidateGalleryQueries}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

/** @param {{ detail: Api.PhotoDetail, onSelect(photoId: string): void }} props */
function PhotoContent({ detail: { photo, galleryTitle, previousId, nextId }, onSelect }) {
  const viewer = useDisclosure();
  const { image } = photo;
  const aspectRatio = Math.min(
    Math.max(image.width / image.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <View className="gap-1 px-4 pt-1">
      <PressableArea aria-label="View full screen" onPress={viewer.onOpen}>
        <RemoteImage
          uri={image.thumbnailUrl}
          className="rounded-hero bg-controlBackground"
          style={{ aspectRatio }}
        >
          <RemoteImage uri={image.url} className="flex-1" />
        </RemoteImage>
      </PressableArea>
      <View className="-mr-2 flex-row items-center">
        <PressableArea
          role="link"
          className="min-h-11 flex-1 justify-center"
          onPress={() => openScreen("Gallery", { galleryId: photo.galleryId })}
        >
          <Typography variant="label" tone="textAccent">
            {galleryTitle} · {photo.year}
          </Typography>
        </PressableArea>
        <IconButton
          icon={ChevronLeft}
          label="Previous photo"
          disabled={!previousId}
          onPress={() => onSelect(previousId)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next photo"
          disabled={!nextId}
          onPress={() => onSelect(nextId)}
        />
      </View>
      {Boolean(photo.caption) && <Typography variant="title">{photo.caption}</Typography>}
      <TagSection targetType="photo" targetId={photo.id} />
      <SectionHeader title="Comments" className="mt-1" />
      {viewer.isOpen && <ImageViewer images={[image]} initialIndex={0} onClose={viewer.onClose} />}
    </View>
  );
}
