import Tag from "lucide-react-native/icons/tag";
import { View } from "react-native";
import { Card, CoverImage, Typography } from "@shared/components";
import { isClientError } from "@shared/http";
import { openScreen } from "@shared/navigation";
import { useAd } from "../hooks/useAdQueries";
import { AdPrice } from "./AdPrice";

/** The current state of the ad that a message or friend request is about. A press opens the ad. */
export function AdAttachment({ adId, className = "" }) {
  const { data, error } = useAd(adId);
  const isUnavailable = isClientError(error);
  const ad = isUnavailable ? undefined : data;
  return (
    <Card
      className={`flex-row items-center gap-3 p-2 ${className}`}
      disabled={isUnavailable}
      onPress={() => openScreen("Ad", { adId })}
    >
      <CoverImage
        uri={ad?.photos[0]?.thumbnailUrl}
        icon={Tag}
        className="size-12 rounded-thumbnail"
      />
      <View className="flex-1">
        <Typography variant="label" tone={ad ? "text" : "textMuted"} numberOfLines={ad ? 1 : 2}>
          {ad?.title ?? (isUnavailable ? "This ad is no longer available" : "Marketplace ad")}
        </Typography>
        {ad && <AdPrice ad={ad} isSold={ad.status === "sold"} variant="label" />}
      </View>
    </Card>
  );
}
