import Swords from "lucide-react-native/icons/swords";
import { View } from "react-native";
import { Card, Icon, RemoteImage } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";

/** A card with the artwork of a lobby's map beside children, or above them with large text. */
export function ArtworkCard({ lobby, artworkWidth, onPress, children }) {
  const isLargeText = useIsLargeText();
  return (
    <Card className={isLargeText ? "" : "flex-row-reverse"} onPress={onPress}>
      <RemoteImage
        uri={lobby.mapArtworkUrl}
        className="min-h-24 items-center justify-center bg-controlBackground"
        style={{ width: isLargeText ? "100%" : artworkWidth }}
      >
        {!lobby.mapArtworkUrl && <Icon icon={Swords} size={32} tone="textMuted" />}
      </RemoteImage>
      <View className={`p-3.5 ${isLargeText ? "" : "flex-1"}`}>{children}</View>
    </Card>
  );
}
