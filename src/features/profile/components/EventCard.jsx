import { View } from "react-native";
import { Card, Glow, Typography } from "@shared/components";
import { glowColors } from "@shared/theme/tokens";
import { MedalIcon } from "./MedalIcon";
import { Thumbnail } from "./Thumbnail";

/** Without `icon`, the picture is a medal's. */
export function EventCard({ icon, imageUrl, title, detail, date, isHighlight = false, onPress }) {
  const pictureSize = isHighlight ? 56 : 28;
  return (
    <Card
      accessible
      className="min-h-14 flex-row items-center gap-2.5 px-3 py-2.5"
      onPress={onPress}
    >
      {isHighlight && <Glow color={glowColors.gold} x={40} y="50%" radius={150} opacity={0.36} />}
      {icon ? (
        <Thumbnail uri={imageUrl} icon={icon} size={pictureSize} />
      ) : (
        <MedalIcon uri={imageUrl} size={pictureSize} />
      )}
      <View className="flex-1">
        <Typography variant={isHighlight ? "bodyBold" : "label"}>{title}</Typography>
        {Boolean(detail) && (
          <Typography variant="metadata" tone="textSecondary">
            {detail}
          </Typography>
        )}
        {Boolean(date) && (
          <Typography variant="metadata" tone="textMuted">
            {date}
          </Typography>
        )}
      </View>
    </Card>
  );
}
