import { View } from "react-native";
import { glowColors } from "../theme/tokens";
import { Card } from "./Card";
import { Glow } from "./GlowBackdrop";
import { Icon } from "./Icon";
import { Typography } from "./Typography";

const ICON_TONES = { red: "danger", gold: "gold", blue: "sideCt", green: "textAccent" };

/** @param {{ glow: keyof typeof ICON_TONES }} props A link in a TileGrid. */
export function GlowTile({ icon, label, detail, glow, onPress }) {
  return (
    <Card
      className="min-h-[68px] grow flex-row flex-wrap content-center items-center gap-x-3 gap-y-1 px-3.5 py-2"
      onPress={onPress}
    >
      <Glow color={glowColors[glow]} x={20} y={20} radius={140} opacity={0.42} />
      <Icon icon={icon} size={24} tone={ICON_TONES[glow]} />
      <View className="min-w-[104px] flex-1">
        <Typography variant="bodyBold">{label}</Typography>
        {Boolean(detail) && (
          <Typography variant="metadata" tone="textSecondary">
            {detail}
          </Typography>
        )}
      </View>
    </Card>
  );
}
