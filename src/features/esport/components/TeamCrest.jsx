import { View } from "react-native";
import { GradientFill, RemoteImage, Typography } from "@shared/components";
import { teamGradients } from "@shared/theme/tokens";

/** A team's logo, or the start of its tag on its colour. */
export function TeamCrest({ team, size = 28 }) {
  const dimensions = { width: size, height: size };
  if (team.logoUrl) {
    return <RemoteImage uri={team.logoUrl} contentFit="contain" style={dimensions} />;
  }
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={dimensions}
    >
      <GradientFill colors={teamGradients[team.color]} />
      <Typography
        variant="score"
        allowFontScaling={false}
        style={{ fontSize: 0.44 * size, lineHeight: 0.6 * size }}
      >
        {Array.from(team.tag).slice(0, 2).join("")}
      </Typography>
    </View>
  );
}
