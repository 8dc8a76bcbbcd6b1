import { View } from "react-native";
import { Card, Glow, Typography } from "@shared/components";
import { formatCount } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { glowColors } from "@shared/theme/tokens";
import { describeEvents, formatCounts } from "../services/storyKinds";
import { Thumbnail } from "./Thumbnail";
/** @import * as Api from "@shared/http/schema" */

/** @param {{ storyYear: Api.StoryYear, isSelected?: boolean }} props */
export function StoryYearRow({ storyYear, isSelected = false }) {
  const isLargeText = useIsLargeText();
  const events = describeEvents(storyYear);
  const yearLabel = (
    <Typography role="heading" variant="score" tone={isSelected ? "gold" : "text"}>
      {storyYear.year}
    </Typography>
  );
  return (
    <View className="flex-row gap-3">
      {!isLargeText && <View className="min-w-[42px]">{yearLabel}</View>}
      <View className="w-2.5 items-center">
        <View className="absolute inset-y-0 w-0.5 bg-borderSubtle" />
        <View className={`mt-2 size-2.5 rounded-full ${isSelected ? "bg-gold" : "bg-textMuted"}`} />
      </View>
      <View className="flex-1 gap-2 pb-5 pt-0.5">
        {isLargeText && yearLabel}
        <Typography
          variant={events.length > 0 ? "bodyBold" : "body"}
          tone={events.length > 0 ? "text" : "textMuted"}
        >
          {formatCounts(storyYear) || formatCount(events.length, "milestone")}
        </Typography>
        {events.map((event, index) => (
          <EventCard key={index} {...event} />
        ))}
      </View>
    </View>
  );
}

function EventCard({ icon, imageUrl, title, detail, date, isHighlight = false, onPress }) {
  return (
    <Card
      accessible
      className="min-h-14 flex-row items-center gap-2.5 px-3 py-2.5"
      onPress={onPress}
    >
      {isHighlight && <Glow color={glowColors.gold} x={40} y="50%" radius={150} opacity={0.36} />}
      <Thumbnail uri={imageUrl} icon={icon} size={isHighlight ? 56 : 28} />
      <View className="flex-1">
        <Typography variant={isHighlight ? "bodyBold" : "label"}>{title}</Typography>
        {Boolean(detail) && (
          <Typography variant="metadata" tone="textSecondary">
            {detail}
          </Typography>
        )}
        <Typography variant="metadata" tone="textMuted">
          {date}
        </Typography>
      </View>
    </Card>
  );
}
