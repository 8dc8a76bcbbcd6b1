import { View } from "react-native";
import { Typography } from "@shared/components";
import { formatNumber } from "@shared/format";
import { getPostCount } from "../services/storyKinds";
/** @import * as Api from "@shared/http/schema" */

const CHART_HEIGHT = 54;
const MIN_BAR_HEIGHT = 3;
const MIN_YEAR_COUNT = 8;

/**
 * One bar per year up to the current one. Without `selectedYear`, the busiest year is marked.
 *
 * @param {{ years: Api.StoryYear[], selectedYear?: number }} props
 */
export function PostChart({ years, selectedYear }) {
  const lastYear = new Date().getUTCFullYear();
  const firstYear = Math.min(lastYear - MIN_YEAR_COUNT + 1, ...years.map(({ year }) => year));
  const counts = Array.from({ length: lastYear - firstYear + 1 }, (_, index) =>
    getPostCount(years.find(({ year }) => year === firstYear + index)),
  );
  const maxCount = Math.max(...counts);
  const busiestYear = firstYear + counts.lastIndexOf(maxCount);

  return (
    <View
      accessible
      role="img"
      aria-label={`Posts per year. The most is ${formatNumber(maxCount)}, in ${busiestYear}`}
      className="gap-1.5"
    >
      <View className="flex-row items-end gap-1" style={{ height: CHART_HEIGHT }}>
        {counts.map((count, index) => (
          <View
            key={index}
            className={`flex-1 rounded-[3px] ${firstYear + index === (selectedYear ?? busiestYear) ? "bg-gold" : "bg-borderStrong"}`}
            style={{ height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * count) / (maxCount || 1)) }}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        {[firstYear, "Posts per year", lastYear].map((label) => (
          <Typography key={label} variant="metadata" tone="textMuted">
            {label}
          </Typography>
        ))}
      </View>
    </View>
  );
}
