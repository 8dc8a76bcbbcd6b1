import Images from "lucide-react-native/icons/images";
import { View } from "react-native";
import { Card, CoverImage, RemoteImage, Typography } from "@shared/components";
import { formatCount, joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";
/** @import * as Api from "@shared/http/schema" */

/** @param {{ gallery: Api.Gallery }} props */
export function GalleryCard({ gallery }) {
  const [firstUrl, ...otherUrls] = gallery.previewUrls;
  return (
    <Card className="mx-4 mb-3" onPress={() => openScreen("Gallery", { galleryId: gallery.id })}>
      <View className="aspect-[2.5] w-full flex-row gap-0.5">
        <CoverImage uri={firstUrl} icon={Images} className="flex-[2]" />
        {otherUrls.length > 0 && (
          <View className="flex-1 gap-0.5">
            {otherUrls.map((url, index) => (
              <RemoteImage key={index} uri={url} className="flex-1 bg-controlBackground" />
            ))}
          </View>
        )}
      </View>
      <View className="px-3.5 py-2.5">
        <Typography variant="score">{gallery.title}</Typography>
        <Typography variant="metadata" tone="textMuted">
          {joinDetails(gallery.subtitle, formatCount(gallery.photoCount, "photo"))}
        </Typography>
      </View>
    </Card>
  );
}
