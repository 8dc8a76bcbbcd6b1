import Swords from "lucide-react-native/icons/swords";
import { View } from "react-native";
import { Card, CoverImage } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";

/** A card with the artwork of a lobby's map beside children, or above them with large text. */
export function ArtworkCard({ lobby, artworkClassName, onPress, children }) {
  const isLargeText = useIsLargeText();
  return (
    <Card className={isLargeText ? "" : "flex-row-reverse"} onPress={onPress}>
      <CoverImage
        uri={lobby.mapArtworkUrl}
        icon={Swords}
        className={`min-h-24 ${isLargeText ? "w-full" : artworkClassName}`}
      />
      <View className={`p-3.5 ${isLargeText ? "" : "flex-1"}`}>{children}</View>
    </Card>
  );
}
