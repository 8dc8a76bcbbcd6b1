import { PressableArea, RemoteImage } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { ArtworkCaption } from "./ArtworkCaption";
/** @import { PictureOfDay } from "@shared/http/schema" */

/** @param {{ picture: PictureOfDay }} props */
export function FeaturedPicture({ picture: { photo, galleryTitle } }) {
  return (
    <PressableArea onPress={() => openScreen("Photo", { photoId: photo.id })}>
      <RemoteImage
        uri={photo.image.thumbnailUrl}
        className="min-h-[166px] rounded-hero bg-controlBackground md:min-h-[260px]"
      >
        <ArtworkCaption label="Picture of the day" title={photo.caption || galleryTitle} />
      </RemoteImage>
    </PressableArea>
  );
}
