import { View } from "react-native";
import { SectionHeader } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useIsModerator } from "@shared/session";
import { usePictureOfDay } from "../hooks/useGalleryQueries";
import { FeaturedPicture } from "./FeaturedPicture";

/** The picture of the day, above the heading of the albums. Renders nothing without one. */
export function PictureOfDayCard() {
  const picture = usePictureOfDay().data?.picture;
  const isModerator = useIsModerator();
  if (!picture) {
    return null;
  }
  return (
    <View className="gap-1 px-4 pt-1">
      <FeaturedPicture picture={picture} />
      <SectionHeader
        title="Albums"
        linkLabel={isModerator && "Picture schedule"}
        onLinkPress={() => openScreen("PictureSchedule")}
      />
    </View>
  );
}
