import { useState } from "react";
import { View } from "react-native";
import { PressableArea, RemoteImage } from "@shared/components";
import { ImageViewer } from "@shared/images";

/** The first photo large, and the others in a row below it. Each opens the viewer. */
export function AdPhotos({ photos }) {
  const [openIndex, setOpenIndex] = useState(null);
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <PressableArea
          key={photo.id}
          aria-label={`Open photo ${index + 1} of ${photos.length}`}
          className={index === 0 ? "w-full" : "w-16"}
          onPress={() => setOpenIndex(index)}
        >
          <RemoteImage
            uri={photo.thumbnailUrl}
            className={`bg-controlBackground ${index === 0 ? "aspect-[8/5] rounded-hero" : "h-16 rounded-thumbnail"}`}
          >
            {index === 0 && <RemoteImage uri={photo.url} className="flex-1" />}
          </RemoteImage>
        </PressableArea>
      ))}
      {openIndex !== null && (
        <ImageViewer images={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
