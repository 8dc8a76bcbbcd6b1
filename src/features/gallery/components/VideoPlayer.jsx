import { useFocusEffect } from "@react-navigation/native";
import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useCallback } from "react";
import { View } from "react-native";
import { ActionButton, Typography } from "@shared/components";
import { buildMediaSource } from "@shared/http";

const VIDEO_STYLE = { position: "absolute", width: "100%", height: "100%" };

/** Fills its parent and plays at once, with the platform's controls. It calls `onClose`, which must be stable, when its screen loses focus. */
export function VideoPlayer({ video, onClose }) {
  const player = useVideoPlayer(buildMediaSource(video.file.url), (newPlayer) => newPlayer.play());
  const { status } = useEvent(player, "statusChange", { status: player.status });
  useFocusEffect(useCallback(() => () => onClose(video.id), [onClose, video.id]));

  if (status === "error") {
    return (
      <View className="grow items-center justify-center gap-2 p-4">
        <Typography role="alert" tone="textSecondary" className="text-center">
          This video couldn’t be played. Check your connection.
        </Typography>
        <ActionButton
          isCompact
          variant="secondary"
          label="Close"
          onPress={() => onClose(video.id)}
        />
      </View>
    );
  }
  // Android's default SurfaceView ignores the parent's rounded corners.
  return (
    <VideoView
      nativeControls
      playsInline
      accessibilityLabel={video.title}
      player={player}
      surfaceType="textureView"
      style={VIDEO_STYLE}
    />
  );
}
