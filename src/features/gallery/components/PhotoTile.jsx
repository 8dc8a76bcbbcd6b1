import { PressableArea, RemoteImage } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { describePhoto } from "../services/galleryText";

/** A square cell of a grid. Without `onPress` it opens the photo's screen. */
export function PhotoTile({
  item: photo,
  onPress = () => openScreen("Photo", { photoId: photo.id }),
}) {
  return (
    <PressableArea
      aria-label={describePhoto(photo)}
      className="aspect-square w-full p-px"
      onPress={onPress}
    >
      <RemoteImage uri={photo.image.thumbnailUrl} className="flex-1 bg-controlBackground" />
    </PressableArea>
  );
}
