import { View } from "react-native";
import { PhotoStrip } from "@features/gallery";
import { Typography } from "@shared/components";
import { formatCount } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { describeEvents, formatCounts, listPhotos } from "../services/storyKinds";
import { EventCard } from "./EventCard";
/** @import * as Api from "@shared/http/schema" */

/** @param {{ storyYear: Api.StoryYear, isSelected?: boolean }} props */
export function StoryYearRow({ storyYear, isSelected = false }) {
  const isLargeText = useIsLargeText();
  const events = describeEvents(storyYear);
  const photos = listPhotos(storyYear);
  const hasEntries = events.length + photos.length > 0;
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
          variant={hasEntries ? "bodyBold" : "body"}
          tone={hasEntries ? "text" : "textMuted"}
        >
          {formatCounts(storyYear) || formatCount(events.length, "milestone")}
        </Typography>
        {events.map((event, index) => (
          <EventCard key={index} {...event} />
        ))}
        {photos.length > 0 && <PhotoStrip photos={photos} tileCount={3} />}
      </View>
    </View>
  );
}
