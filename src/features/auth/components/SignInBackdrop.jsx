import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import lanHallImage from "@shared/assets/scene-lan-hall.jpg";
import { Glow, GradientFill } from "@shared/components";
import { useIsShortWindow } from "@shared/hooks";
import { colors, glowColors } from "@shared/theme/tokens";

const FADE_COLORS = [`${colors.screenBackground}00`, colors.screenBackground];

export function SignInBackdrop() {
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <View className={`absolute inset-x-0 top-0 ${isShortWindow ? "h-40" : "h-[38%]"}`}>
        <Image source={lanHallImage} style={StyleSheet.absoluteFill} />
        <GradientFill colors={FADE_COLORS} locations={[0.3, 0.96]} direction="down" />
      </View>
      <Glow color={glowColors.violet} x="-10%" y="58%" radius={220} opacity={0.2} />
      <Glow color={glowColors.ember} x="100%" y="100%" radius={280} />
    </>
  );
}
