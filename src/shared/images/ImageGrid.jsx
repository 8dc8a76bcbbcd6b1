import { useState } from "react";
import { View } from "react-native";
import { PressableArea, RemoteImage } from "../components";
import { ImageViewer } from "./ImageViewer";
/** @import { Image } from "../http/schema" */

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 3;

function getTileStyle(images, index) {
  if (images.length === 1) {
    const aspectRatio = Math.min(
      Math.max(images[0].width / images[0].height, MIN_ASPECT_RATIO),
      MAX_ASPECT_RATIO,
    );
    return { width: "100%", aspectRatio };
  }
  const isAloneInRow = index === 0 && images.length % 2 === 1;
  return isAloneInRow ? { width: "100%", aspectRatio: 2.2 } : { width: "50%", aspectRatio: 1.5 };
}

/**
 * Thumbnails that open the viewer. Their sizes come from the API, so loading moves nothing.
 *
 * @param {{ images: Image[], onLongPress?(): void }} props
 */
export function ImageGrid({ images, onLongPress }) {
  const [openIndex, setOpenIndex] = useState(null);
  if (images.length === 0) {
    return null;
  }
  return (
    <View className="-m-0.5 max-w-[424px] flex-row flex-wrap">
      {images.map((image, index) => (
        <PressableArea
          key={index}
          aria-label={`Open image ${index + 1} of ${images.length}`}
          className="p-0.5"
          style={getTileStyle(images, index)}
          accessibilityActions={onLongPress && [{ name: "longpress", label: "More actions" }]}
          onAccessibilityAction={onLongPress}
          onPress={() => setOpenIndex(index)}
          onLongPress={onLongPress}
        >
          <RemoteImage
            uri={image.thumbnailUrl}
            className="flex-1 rounded-control bg-controlBackground"
          />
        </PressableArea>
      ))}
      {openIndex !== null && (
        <ImageViewer images={images} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
