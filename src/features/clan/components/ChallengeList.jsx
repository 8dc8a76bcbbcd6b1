import { View } from "react-native";
import { Card, CardSkeleton, HeadedList } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { ChallengeScoreboard } from "./ChallengeScoreboard";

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
