import { View } from "react-native";
import { Scoreboard } from "@features/esport";
import {
  Card,
  CardSkeleton,
  EmptyPlaceholder,
  PaginatedList,
  QueryBoundary,
  StatusBadge,
  Typography,
} from "@shared/components";
import { formatDay } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { formatHeadline, STATUS_BADGES } from "../services/challengeText";

/** `header` scrolls with the challenges, and stays while they load. */
export function ChallengeList({ query, header, emptyState }) {
  return (
    <PaginatedList
      query={query}
      data={query.data ?? []}
      renderItem={({ item }) => <ChallengeCard challenge={item} />}
      ListHeaderComponent={<View className="pb-3">{header}</View>}
      ListEmptyComponent={
        <QueryBoundary query={query} skeleton={<CardSkeleton />}>
          <EmptyPlaceholder {...emptyState} />
        </QueryBoundary>
      }
    />
  );
}

function ChallengeCard({ challenge }) {
  return (
    <Card
      className="mx-4 mb-2.5 p-3"
      onPress={() => openScreen("ClanChallenge", { challengeId: challenge.id })}
    >
      <ChallengeScoreboard challenge={challenge} crestSize={40} />
    </Card>
  );
}

export function ChallengeScoreboard({ challenge, ...scoreboardProps }) {
  return (
    <Scoreboard match={challenge} {...scoreboardProps}>
      <StatusBadge {...STATUS_BADGES[challenge.status]} />
      <Typography variant="display">{formatHeadline(challenge)}</Typography>
      <Typography variant="metadata" tone="textSecondary" className="text-center">
        {`${formatDay(challenge.startsAt)}\nBest of ${challenge.bestOf}`}
      </Typography>
    </Scoreboard>
  );
}
