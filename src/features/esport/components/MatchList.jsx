import Shield from "lucide-react-native/icons/shield";
import Trophy from "lucide-react-native/icons/trophy";
import { useMemo } from "react";
import { View } from "react-native";
import { CardSkeleton, HeadedList, Icon, RowCard, Typography } from "@shared/components";
import { formatDay, joinDetails } from "@shared/format";
import { useNow } from "@shared/hooks";
import { useMatchList } from "../hooks/useMatchQueries";
import { openMatch } from "../services/matchNavigation";
import { isMatchOver } from "../services/matchState";
import { formatEventName } from "../services/matchText";
import { LiveMatchCard } from "./LiveMatchCard";
import { MatchRow } from "./MatchRow";
import { PickRow } from "./PickRow";

const CLOCK_INTERVAL_MS = 10_000;

/** Groups consecutive matches of one event, format, status and day. */
function groupMatches(matches, featuresLiveMatch) {
  const groups = [];
  for (const match of matches) {
    const groupKey = [
      formatEventName(match),
      match.bestOf,
      match.status,
      formatDay(match.startsAt),
    ].join();
    const lastGroup = groups.at(-1);
    if (lastGroup?.groupKey === groupKey && !lastGroup.isFeatured) {
      lastGroup.matches.push(match);
    } else {
      groups.push({
        id: match.id,
        groupKey,
        matches: [match],
        isFeatured: featuresLiveMatch && !lastGroup && match.status === "live",
      });
    }
  }
  return groups;
}

/** The matches of the API's `path`, kept live, under `header`. */
export function MatchList({
  path,
  header,
  emptyState,
  featuresLiveMatch = false,
  selectedId,
  onOpen = openMatch,
}) {
  const matchesQuery = useMatchList(path);
  const now = useNow(CLOCK_INTERVAL_MS);
  const groups = useMemo(
    () => groupMatches(matchesQuery.data ?? [], featuresLiveMatch),
    [matchesQuery.data, featuresLiveMatch],
  );
  return (
    <HeadedList
      query={matchesQuery}
      data={groups}
      header={<View className="pb-3.5">{header}</View>}
      skeleton={<CardSkeleton />}
      emptyState={emptyState}
      getItemType={(group) => (group.isFeatured ? "featured" : "group")}
      renderItem={({ item }) => (
        <View className="px-4 pb-3">
          {item.isFeatured ? (
            <LiveMatchCard
              match={item.matches[0]}
              isSelected={item.id === selectedId}
              onOpen={onOpen}
            />
          ) : (
            <MatchGroupCard
              matches={item.matches}
              now={now}
              selectedId={selectedId}
              onOpen={onOpen}
            />
          )}
        </View>
      )}
    />
  );
}

function MatchGroupCard({ matches, now, selectedId, onOpen }) {
  const [firstMatch] = matches;
  const isOver = isMatchOver(firstMatch);
  return (
    <RowCard>
      <View className="min-h-9 flex-row flex-wrap content-center items-center justify-between gap-x-2 px-3 py-1.5">
        <View className="shrink flex-row items-center gap-2">
          <Icon icon={firstMatch.tournament ? Trophy : Shield} size={14} tone="gold" />
          <Typography role="heading" variant="label" className="shrink">
            {formatEventName(firstMatch)}
          </Typography>
        </View>
        <Typography variant="metadata" tone="textMuted">
          {joinDetails(isOver && formatDay(firstMatch.startsAt), `Best of ${firstMatch.bestOf}`)}
        </Typography>
      </View>
      {matches.map((match) => (
        <View key={match.id}>
          <MatchRow match={match} now={now} isSelected={match.id === selectedId} onOpen={onOpen} />
          <PickRow match={match} now={now} onOpen={onOpen} />
        </View>
      ))}
    </RowCard>
  );
}
