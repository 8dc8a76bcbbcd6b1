import { View } from "react-native";
import { PressableArea, RemoteImage, Typography } from "@shared/components";
import { formatCount, formatNumber } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { describePhoto } from "../services/galleryText";

/**
 * One row of photos, each of which opens its screen. When `photoCount` exceeds the row,
 * the last tile shows the remaining number and calls `onShowAll`.
 */
export function PhotoStrip({ photos, photoCount = photos.length, tileCount = 4, onShowAll }) {
  const isLargeText = useIsLargeText();
  const remainingCount = photoCount - tileCount + 1;
  return (
    <View className="-mx-1 flex-row">
      {photos.slice(0, tileCount).map((photo, index) => {
        const hasCount = index === tileCount - 1 && remainingCount > 1;
        return (
          <PressableArea
            key={photo.id}
            aria-label={hasCount ? `All ${formatCount(photoCount, "photo")}` : describePhoto(photo)}
            className="px-1"
            style={{ width: `${100 / tileCount}%` }}
            onPress={hasCount ? onShowAll : () => openScreen("Photo", { photoId: photo.id })}
          >
            <RemoteImage
              uri={photo.image.thumbnailUrl}
              className="aspect-[1.4] rounded-thumbnail bg-controlBackground"
            >
              {hasCount && (
                <View className="flex-1 items-center justify-center bg-backdrop">
                  <Typography variant="headline" maxFontSizeMultiplier={1.3}>
                    +{formatNumber(remainingCount)}
                  </Typography>
                  {!isLargeText && <Typography variant="metadata">photos</Typography>}
                </View>
              )}
            </RemoteImage>
          </PressableArea>
        );
      })}
    </View>
  );
}
