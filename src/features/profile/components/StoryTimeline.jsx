import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { ChipGroup, useRefreshControl } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { invalidateProfileQueries } from "../services/profileCache";
import { PostChart } from "./PostChart";
import { StoryYearRow } from "./StoryYearRow";

/** The chart and year chips stay above the timeline, except with large text, where they would fill the screen. */
export function StoryTimeline({ years }) {
  const isLargeText = useIsLargeText();
  const refreshControl = useRefreshControl(invalidateProfileQueries);
  const scrollViewRef = useRef(null);
  const offsetsByYearRef = useRef(new Map());
  const [selectedYear, setSelectedYear] = useState(years[0]?.year);

  function selectYear(year) {
    setSelectedYear(year);
    scrollViewRef.current.scrollTo({ y: offsetsByYearRef.current.get(year) });
  }

  const overview = (
    <View className="gap-1 py-2">
      <View className="px-4">
        <PostChart years={years} selectedYear={selectedYear} />
      </View>
      <ChipGroup
        options={years.map(({ year }) => ({ value: year, label: String(year) }))}
        value={selectedYear}
        onChange={selectYear}
      />
    </View>
  );
  return (
    <>
      {!isLargeText && overview}
      <ScrollView ref={scrollViewRef} refreshControl={refreshControl}>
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
