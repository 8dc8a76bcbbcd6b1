import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import trophyImage from "@shared/assets/scene-trophy.jpg";
import { Glow, PressableArea, Typography } from "@shared/components";
import { useIsLargeText, useIsSmallPhone } from "@shared/hooks";
import { glowColors } from "@shared/theme/tokens";

export function TrophyCard({ heading, title, caption, onPress }) {
  const isLargeText = useIsLargeText();
  const artworkWidth = useIsSmallPhone() ? "w-[72px]" : "w-28";
  const Container = onPress ? PressableArea : View;
  return (
    <Container
      className={`overflow-hidden rounded-card border border-goldBorder bg-cardBackground ${isLargeText ? "" : "flex-row"}`}
      onPress={onPress}
    >
      <Glow color={glowColors.gold} x="35%" y="50%" radius={200} />
      <View className={`min-h-24 ${isLargeText ? "" : artworkWidth}`}>
        <Image source={trophyImage} style={StyleSheet.absoluteFill} />
      </View>
      <View className="shrink justify-center px-3 py-2.5">
        <Typography variant="overline" tone="gold">
          {heading}
        </Typography>
        <Typography variant="display">{title}</Typography>
        <Typography variant="metadata" tone="textSecondary">
          {caption}
        </Typography>
      </View>
    </Container>
  );
}
