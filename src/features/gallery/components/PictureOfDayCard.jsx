import { View } from "react-native";
import { PressableArea, RemoteImage, SectionHeader } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useIsModerator } from "@shared/session";
import { usePictureOfDay } from "../hooks/useGalleryQueries";
import { ArtworkCaption } from "./ArtworkCaption";

/** The picture of the day, above the heading of the albums. Renders nothing without one. */
export function PictureOfDayCard() {
  const picture = usePictureOfDay().data?.picture;
  const isModerator = useIsModerator();
  if (!picture) {
    return null;
  }
  const { photo, galleryTitle } = picture;
  return (
    <View className="gap-1 px-4 pt-1">
      <PressableArea onPress={() => openScreen("Photo", { photoId: photo.id })}>
        <RemoteImage
          uri={photo.image.thumbnailUrl}
          className="min-h-[200px] rounded-hero bg-controlBackground"
        >
          <ArtworkCaption label="Picture of the day" title={photo.caption || galleryTitle} />
        </RemoteImage>
      </PressableArea>
      <SectionHeader
        title="Albums"
        linkLabel={isModerator && "Picture schedule"}
        onLinkPress={() => openScreen("PictureSchedule")}
      />
    </View>
  );
}
