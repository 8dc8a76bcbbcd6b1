import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import lanHallImage from "@shared/assets/scene-lan-hall.jpg";
import { GradientFill, Typography } from "@shared/components";
import { colors } from "@shared/theme/tokens";

const SCRIM_COLORS = [`${colors.black}00`, `${colors.black}E6`];

/** The top of Home in a community that has no content yet. */
export function WelcomeCard() {
  return (
    <View className="justify-end overflow-hidden rounded-hero p-4 pt-36 md:pt-56">
      <Image source={lanHallImage} alt="" style={StyleSheet.absoluteFill} />
      <GradientFill colors={SCRIM_COLORS} locations={[0.2, 0.7]} direction="down" />
      <Typography role="heading" variant="display">
        Nobody has spawned yet
      </Typography>
      <Typography tone="textSecondary">News, matches and topics will show up here.</Typography>
    </View>
  );
}
