import { eachYearOfInterval } from "date-fns/eachYearOfInterval";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { View } from "react-native";
import { Card, PressableArea, Typography } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { formatMembershipDates } from "../services/recordText";

const MAX_YEAR_LABEL_OFFSET = 0.85;

/** One bar per stay in the team, on an axis from the first signing to today. members is oldest first. */
export function LineupTimeline({ members }) {
  const [today] = useState(() => new Date());
  const maxLabelCount = useIsLargeText() ? 3 : 6;
  const years = eachYearOfInterval({ start: parseISO(members[0].fromDate), end: today });
  const getOffset = (date) => Math.min(1, (date - years[0]) / (today - years[0]));
  const labelStep = Math.ceil(years.length / maxLabelCount);
  const labelledYears = years.filter(
    (year, index) => index % labelStep === 0 && getOffset(year) < MAX_YEAR_LABEL_OFFSET,
  );

  return (
    <Card className="px-4 py-3">
      <View aria-hidden className="flex-row">
        {labelledYears.map((year, index) => (
          <View
            key={year.getFullYear()}
            className="border-l border-borderStrong pl-1"
            style={{
              width: `${100 * (getOffset(labelledYears[index + 1] ?? today) - getOffset(year))}%`,
            }}
          >
            <Typography variant="tabLabel" tone="textMuted">
              {year.getFullYear()}
            </Typography>
          </View>
        ))}
      </View>
      {members.map((member) => {
        const endOffset = member.toDate ? getOffset(parseISO(member.toDate)) : 1;
        const length = endOffset - getOffset(parseISO(member.fromDate));
        return (
          <PressableArea
            key={member.id}
            className="min-h-11 justify-end gap-1 pb-1 pt-2"
            onPress={() => openScreen("Player", { playerId: member.player.id })}
          >
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Typography variant="label" tone={member.toDate ? "textSecondary" : "text"}>
                {member.player.nickname}
              </Typography>
              <Typography variant="metadata" tone="textMuted" className="shrink">
                {formatMembershipDates(member)}
              </Typography>
            </View>
            <View className="h-2 rounded-full bg-cardBackground">
              <View
                className={`absolute h-2 min-w-2 rounded-full ${member.toDate ? "bg-textMuted" : "bg-accent"}`}
                style={{ right: `${100 * (1 - endOffset)}%`, width: `${100 * length}%` }}
              />
            </View>
          </PressableArea>
        );
      })}
    </Card>
  );
}
