import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { ChipGroup, useRefreshControl } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { buildYearOptions } from "@shared/options";
import { invalidateProfileQueries } from "../services/profileCache";
import { PostChart } from "./PostChart";
import { StoryYearRow } from "./StoryYearRow";

const SCROLL_INTERVAL_MS = 100;
// A year is selected once its top is within this many points of the viewport's.
const YEAR_THRESHOLD = 60;

/** The chart and year chips stay above the timeline, except with large text, where they would fill the screen. */
export function StoryTimeline({ years }) {
  const isLargeText = useIsLargeText();
  const refreshControl = useRefreshControl(invalidateProfileQueries);
  const scrollViewRef = useRef(null);
  const offsetsByYearRef = useRef(new Map());
  const isFollowingScrollRef = useRef(true);
  const [selectedYear, setSelectedYear] = useState(years[0]?.year);

  function selectVisibleYear({ nativeEvent: { contentOffset } }) {
    const visibleYear = years.findLast(
      ({ year }) => offsetsByYearRef.current.get(year) <= contentOffset.y + YEAR_THRESHOLD,
    );
    if (isFollowingScrollRef.current && visibleYear) setSelectedYear(visibleYear.year);
  }

  function selectYear(year) {
    // The last years cannot scroll to the top, so a pressed year stays selected until the next drag.
    isFollowingScrollRef.current = false;
    setSelectedYear(year);
    scrollViewRef.current.scrollTo({ y: offsetsByYearRef.current.get(year) });
  }

  const overview = (
    <View className="gap-1 py-2">
      <View className="px-4">
        <PostChart years={years} selectedYear={selectedYear} />
      </View>
      <ChipGroup
        options={buildYearOptions(years.map(({ year }) => year))}
        value={selectedYear}
        onChange={selectYear}
      />
    </View>
  );
  return (
    <>
      {!isLargeText && overview}
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        scrollEventThrottle={SCROLL_INTERVAL_MS}
        onScroll={selectVisibleYear}
        onScrollBeginDrag={() => {
          isFollowingScrollRef.current = true;
        }}
      >
        {isLargeText && overview}
        {years.map((storyYear) => (
          <View
            key={storyYear.year}
            className="px-4"
            onLayout={({ nativeEvent }) =>
              offsetsByYearRef.current.set(storyYear.year, nativeEvent.layout.y)
            }
          >
            <StoryYearRow storyYear={storyYear} isSelected={storyYear.year === selectedYear} />
          </View>
        ))}
      </ScrollView>
    </>
  );
}
