import MessageCircle from "lucide-react-native/icons/message-circle";
import { useState } from "react";
import { View } from "react-native";
import {
  ActionButton,
  PaginatedList,
  QueryBoundary,
  Skeleton,
  SkeletonBlock,
  Typography,
} from "@shared/components";
import { useIsTablet } from "@shared/hooks";
import { ImageViewer } from "@shared/images";
import { openScreen } from "@shared/navigation";
import { describePhoto } from "../services/galleryText";
import { PhotoTile } from "./PhotoTile";

const SKELETON_TILE_COUNT = 12;

/** A paged grid whose tiles open the viewer. Other props go to PaginatedList. */
export function PhotoGrid({ query, ...listProps }) {
  const [openIndex, setOpenIndex] = useState(null);
  const columnCount = useIsTablet() ? 4 : 3;
  const closeViewer = () => setOpenIndex(null);
  return (
    <QueryBoundary query={query} skeleton={<GridSkeleton />}>
      {(photos) => (
        <>
          <PaginatedList
            query={query}
            numColumns={columnCount}
            renderItem={({ item, index }) => (
              <PhotoTile item={item} onPress={() => setOpenIndex(index)} />
            )}
            {...listProps}
          />
          {openIndex !== null && (
            <ImageViewer
              images={photos.map((photo) => photo.image)}
              initialIndex={openIndex}
              renderFooter={(index) =>
                photos[index] && <ViewerFooter photo={photos[index]} onClose={closeViewer} />
              }
              onEndReached={
                query.hasNextPage ? () => query.fetchNextPage({ cancelRefetch: false }) : undefined
              }
              onClose={closeViewer}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}

function ViewerFooter({ photo, onClose }) {
  function openPhoto() {
    onClose();
    openScreen("Photo", { photoId: photo.id });
  }

  return (
    <View className="items-start gap-1 px-4 py-3">
      <Typography numberOfLines={3}>{describePhoto(photo)}</Typography>
      <ActionButton
        isCompact
        variant="outline"
        icon={MessageCircle}
        label="People and comments"
        className="max-w-full"
        onPress={openPhoto}
      />
    </View>
  );
}

function GridSkeleton() {
  return (
    <Skeleton className="flex-row flex-wrap">
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} className="aspect-square w-[33.3%] p-px">
          <SkeletonBlock className="flex-1" />
        </View>
      ))}
    </Skeleton>
  );
}
