import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { Card, GradientFill, Icon, Typography } from "@shared/components";
import { colors } from "@shared/theme/tokens";

const SCRIM_COLORS = [`${colors.black}00`, colors.black];

export function IconTile({ icon, label, onPress }) {
  return (
    <Card className="min-h-[72px] items-center justify-center gap-1.5 py-2" onPress={onPress}>
      <Icon icon={icon} tone="textSecondary" />
      <Typography variant="label">{label}</Typography>
    </Card>
  );
}

export function ArtworkTile({ image, label, onPress }) {
  return (
    <Card className="min-h-24 grow justify-end py-2.5 pl-2.5 pr-1" onPress={onPress}>
      <Image source={image} alt="" style={StyleSheet.absoluteFill} />
      <GradientFill colors={SCRIM_COLORS} locations={[0.35, 1]} direction="down" />
      <Typography variant="label">{label}</Typography>
    </Card>
  );
}
