import { View } from "react-native";
import { Scoreboard } from "@features/esport";
import { Card, CardSkeleton, HeadedList, StatusBadge, Typography } from "@shared/components";
import { formatDay } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { formatHeadline, STATUS_BADGES } from "../services/challengeText";

export function ChallengeList({ header, ...listProps }) {
  return (
    <HeadedList
      header={<View className="pb-3">{header}</View>}
      skeleton={<CardSkeleton />}
      renderItem={({ item }) => <ChallengeCard challenge={item} />}
      {...listProps}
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
