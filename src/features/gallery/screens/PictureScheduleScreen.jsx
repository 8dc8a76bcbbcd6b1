import CalendarDays from "lucide-react-native/icons/calendar-days";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import {
  confirmAction,
  IconButton,
  PressableArea,
  RemoteImage,
  StaffListScreen,
  StatusBadge,
  Typography,
} from "@shared/components";
import { showToast } from "@shared/feedback";
import { formatDate } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useDeleteResourceRow, useResourceList } from "@shared/query";
import { usePictureOfDay } from "../hooks/useGalleryQueries";
import { PICTURE_SCHEDULE } from "../services/galleryResources";

function openGalleries() {
  showToast("Open a photo, then pick “Make picture of the day” in its menu");
  openScreen("GalleryList");
}

export function PictureScheduleScreen() {
  const currentDate = usePictureOfDay().data?.picture?.date;
  return (
    <StaffListScreen
      title="Picture of the day"
      glow="ember"
      query={useResourceList(PICTURE_SCHEDULE)}
      keyExtractor={(picture) => picture.date}
      emptyState={{
        icon: CalendarDays,
        title: "Nothing scheduled",
        message: "Any photo of an album can be the picture of a day.",
      }}
      skeletonClassName="h-[66px]"
      addLabel="Choose a photo"
      ListHeaderComponent={
        <Typography variant="footnote" tone="textSecondary" className="px-4 pb-2">
          Days change at midnight UTC. A day without a picture keeps the one before it.
        </Typography>
      }
      renderItem={({ item }) => (
        <ScheduleRow picture={item} isCurrent={item.date === currentDate} />
      )}
      onAdd={openGalleries}
    />
  );
}

function ScheduleRow({ picture: { date, photo, galleryTitle }, isCurrent }) {
  const { mutate: unschedulePicture } = useDeleteResourceRow(PICTURE_SCHEDULE);
  const layout = useIsLargeText() ? "gap-1" : "flex-row items-center gap-3";

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: `Clear ${formatDate(date)}?`,
      message: "The photo stays in its album.",
      confirmLabel: "Clear day",
    });
    if (isConfirmed) unschedulePicture(date);
  }

  return (
    <View className="flex-row items-center py-1.5 pl-4 pr-2">
      <PressableArea
        className={`flex-1 ${layout}`}
        onPress={() => openScreen("Photo", { photoId: photo.id })}
      >
        <RemoteImage
          uri={photo.image.thumbnailUrl}
          className="h-[66px] w-[104px] rounded-thumbnail bg-controlBackground"
        />
        <View className="shrink">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Typography variant="score">{formatDate(date)}</Typography>
            {isCurrent && <StatusBadge label="On Home" />}
          </View>
          <Typography variant="footnote" tone="textMuted" numberOfLines={2}>
            {photo.caption || galleryTitle}
          </Typography>
        </View>
      </PressableArea>
      <IconButton
        isWrite
        icon={X}
        label={`Clear ${formatDate(date)}`}
        size={20}
        tone="textMuted"
        onPress={confirmRemoval}
      />
    </View>
  );
}
