import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";
import { View } from "react-native";
import {
  Card,
  ChipGroup,
  PaginatedList,
  QueryBoundary,
  Typography,
  UserIdentity,
} from "@shared/components";
import { formatCount, formatNumber, joinDetails } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { buildOptions } from "@shared/options";
import { requireSession, useCurrentUser } from "@shared/session";
import { useLeaderboard, useOwnLeaderboardEntry } from "../hooks/usePredictions";

const SCOPE_OPTIONS = buildOptions({ month: "This month", all: "All time", friends: "Friends" });
const MAX_GOLD_RANK = 3;

export function LeaderboardTab() {
  const [scope, setScope] = useState("month");
  const leaderboardQuery = useLeaderboard(scope);
  const ownEntry = useOwnLeaderboardEntry(scope).data;
  // With large text, a pinned card would leave little room for the list.
  const isLargeText = useIsLargeText();
  const ownRankCard = ownEntry ? <OwnRankCard entry={ownEntry} /> : null;

  function selectScope(newScope) {
    if (newScope !== "friends" || requireSession()) setScope(newScope);
  }

  return (
    <>
      <View className="py-2">
        <ChipGroup options={SCOPE_OPTIONS} value={scope} onChange={selectScope} />
      </View>
      <QueryBoundary query={leaderboardQuery}>
        <PaginatedList
          key={scope}
          query={leaderboardQuery}
          keyExtractor={(entry) => entry.user.id}
          emptyState={{
            icon: Trophy,
            title: "No points yet",
            message: "The table starts when a predicted match ends.",
          }}
          ListHeaderComponent={isLargeText ? ownRankCard : null}
          renderItem={({ item }) => <LeaderRow entry={item} />}
        />
      </QueryBoundary>
      {!isLargeText && ownRankCard}
    </>
  );
}

function OwnRankCard({ entry: { rank, points } }) {
  return (
    <Card
      isInverse
      accessible
      className="mx-4 my-2 flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-3"
    >
      <Typography variant="bodyBold" tone="onInverse">
        Your rank: {formatNumber(rank)}
      </Typography>
      <Typography variant="score" tone="onInverseAccent">
        {formatCount(points, "point")}
      </Typography>
    </Card>
  );
}

function LeaderRow({ entry: { user, rank, points, pickCount, exactCount } }) {
  const isOwnEntry = useCurrentUser()?.id === user.id;
  const isLargeText = useIsLargeText();
  const pointsText = formatCount(points, "point");
  return (
    <View className={`flex-row items-center gap-3 px-4 py-3 ${isOwnEntry ? "bg-selectedRow" : ""}`}>
      <Typography
        aria-label={`Rank ${rank}`}
        variant="score"
        tone={rank <= MAX_GOLD_RANK ? "gold" : "textSecondary"}
        className="min-w-6 text-center"
      >
        {formatNumber(rank)}
      </Typography>
      <UserIdentity
        user={user}
        avatarSize={36}
        className="flex-1"
        detail={joinDetails(
          isLargeText && pointsText,
          formatCount(pickCount, "pick"),
          `${exactCount} exact`,
        )}
      />
      {!isLargeText && (
        <Typography aria-label={pointsText} variant="headline">
          {formatNumber(points)}
        </Typography>
      )}
    </View>
  );
}
