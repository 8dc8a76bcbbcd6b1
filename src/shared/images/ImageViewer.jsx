import X from "lucide-react-native/icons/x";
import { useEffect, useEffectEvent, useState } from "react";
import { Modal, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";
import { IconButton, RemoteImage, Typography } from "../components";
import { colors } from "../theme/tokens";

const PRELOAD_DISTANCE = 4;

/**
 * A full-screen viewer: pinch or double-tap to zoom, swipe sideways for the next image and down to close.
 * `onEndReached` is set while more images can be loaded. `renderFooter(index)` draws over the bottom edge.
 */
export function ImageViewer({ images, initialIndex, renderFooter, onEndReached, onClose }) {
  const [index, setIndex] = useState(initialIndex);
  const insets = useSafeAreaInsets();

  // Gallery keeps its first onIndexChange, so that callback cannot read the current images.
  const reportEndReached = useEffectEvent((shownIndex) => {
    if (shownIndex >= images.length - PRELOAD_DISTANCE) {
      onEndReached?.();
    }
  });
  useEffect(() => {
    reportEndReached(index);
  }, [index]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.black }}>
        <Gallery
          data={images}
          initialIndex={initialIndex}
          keyExtractor={(image) => image.id}
          renderItem={(image) => <FittedImage image={image} />}
          onIndexChange={setIndex}
          onSwipe={(direction) => direction === "down" && onClose()}
        />
        <View
          className="absolute flex-row items-center gap-2"
          style={{ top: insets.top + 4, left: insets.left + 12 }}
        >
          <IconButton icon={X} label="Close image" surface="artwork" onPress={onClose} />
          <Typography variant="label" className="rounded-full bg-scrim px-3 py-1">
            {index + 1} / {images.length}
            {onEndReached && "+"}
          </Typography>
        </View>
        {renderFooter && (
          <View
            className="absolute inset-x-0 bottom-0 bg-backdrop"
            style={{
              paddingBottom: insets.bottom,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            }}
          >
            {renderFooter(index)}
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

/** The full-size image, fitted to the window, over its cached thumbnail. */
function FittedImage({ image }) {
  const size = fitContainer(image.width / image.height, useWindowDimensions());
  return (
    <RemoteImage uri={image.thumbnailUrl} style={size}>
      <RemoteImage uri={image.url} className="flex-1" allowDownscaling={false} />
    </RemoteImage>
  );
}
