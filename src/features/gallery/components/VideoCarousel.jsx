import Play from "lucide-react-native/icons/play";
import { useCallback, useState } from "react";
import { FlatList, View } from "react-native";
import { Icon, PressableArea, RemoteImage } from "@shared/components";
import { ResourceMenu } from "@shared/forms";
import { openScreen } from "@shared/navigation";
import { VIDEOS } from "../services/galleryResources";
import { ArtworkCaption } from "./ArtworkCaption";
import { VideoPlayer } from "./VideoPlayer";

const GUTTER = 16;
const GAP = 8;
const NEXT_CARD_PREVIEW_WIDTH = 20;
const ASPECT_RATIO = 16 / 9;

/** A horizontal list of videos, of which one plays at a time. */
export function VideoCarousel({ query }) {
  const [listWidth, setListWidth] = useState(0);
  const [playingVideoId, setPlayingVideoId] = useState(null);
  const stopVideo = useCallback(
    (videoId) => setPlayingVideoId((playingId) => (playingId === videoId ? null : playingId)),
    [],
  );
  const cardWidth = Math.max(
    0,
    listWidth - 2 * GUTTER - (query.data.length > 1 ? NEXT_CARD_PREVIEW_WIDTH : 0),
  );
  return (
    <FlatList
      horizontal
      data={query.data}
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + GAP}
      decelerationRate="fast"
      contentContainerStyle={{ gap: GAP, paddingHorizontal: GUTTER }}
      renderItem={({ item: video }) => (
        <View
          className="overflow-hidden rounded-hero bg-black"
          style={{ width: cardWidth, minHeight: cardWidth / ASPECT_RATIO }}
        >
          {video.id === playingVideoId ? (
            <VideoPlayer video={video} onClose={stopVideo} />
          ) : (
            <VideoPoster video={video} onPlay={() => setPlayingVideoId(video.id)} />
          )}
        </View>
      )}
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

function VideoPoster({ video, onPlay }) {
  return (
    <>
      <PressableArea aria-label={`Play ${video.title}`} className="grow" onPress={onPlay}>
        <RemoteImage uri={video.posterUrl} className="grow bg-controlBackground">
          <View className="grow items-center justify-center pt-14">
            <View className="size-14 items-center justify-center rounded-full bg-inverse">
              <Icon isFilled icon={Play} tone="onInverse" />
            </View>
          </View>
          <ArtworkCaption label={`Video · ${video.year}`} title={video.title} />
        </RemoteImage>
      </PressableArea>
      <View className="absolute right-2 top-2">
        <ResourceMenu
          resource={VIDEOS}
          rowId={video.id}
          noun="video"
          surface="artwork"
          deleteMessage="Its file is deleted too."
          onEdit={() => openScreen("VideoEditor", { videoId: video.id })}
        />
      </View>
    </>
  );
}
