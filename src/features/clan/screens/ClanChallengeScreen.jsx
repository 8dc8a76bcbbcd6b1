import { View } from "react-native";
import { CommentList } from "@features/comment";
import { MapScoreCard, MatchSkeleton, TeamGlows } from "@features/esport";
import {
  Card,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SectionHeader,
  Typography,
} from "@shared/components";
import { ImageGrid } from "@shared/images";
import { ChallengeActions } from "../components/ChallengeActions";
import { ChallengeScoreboard } from "../components/ChallengeScoreboard";
import { useChallenge } from "../hooks/useClanQueries";
import { buildShownMatch, describeStatus } from "../services/challengeText";

export function ClanChallengeScreen({ route }) {
  const challengeQuery = useChallenge(route.params.challengeId);
  return (
    <Screen
      isKeyboardAvoiding
      glow="violet"
      backdrop={
        challengeQuery.data && <TeamGlows match={challengeQuery.data} y={150} radius={280} />
      }
      header={<ScreenHeader title="Clan match" subtitle="Private to both rosters" />}
    >
      <QueryBoundary query={challengeQuery} skeleton={<MatchSkeleton />}>
        {(challenge) => (
          <CommentList
            targetType="clan_challenge"
            targetId={challenge.id}
            header={<ChallengeDetails challenge={challenge} />}
            onRefresh={challengeQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ChallengeDetails({ challenge }) {
  const { report } = challenge;
  const match = buildShownMatch(challenge);
  return (
    <View className="gap-3 px-4 pt-3">
      <ChallengeScoreboard isLinked challenge={challenge} />
      <Card className="gap-3 p-3.5">
        <Typography tone="textSecondary">{describeStatus(challenge)}</Typography>
        {Boolean(report?.disputeNote) && (
          <View className="border-l-2 border-danger pl-3">
            <Typography>{report.disputeNote}</Typography>
          </View>
        )}
        {challenge.status === "pending" && (
          <Typography variant="footnote" tone="textMuted">
            {challenge.roundsPerHalf} rounds per half
          </Typography>
        )}
        <ChallengeActions challenge={challenge} />
      </Card>
      {match?.maps.map((_, index) => (
        <MapScoreCard key={index} match={match} index={index} />
      ))}
      {report?.screenshot && (
        <View>
          <SectionHeader title="Screenshot" />
          <ImageGrid images={[report.screenshot]} />
        </View>
      )}
      <SectionHeader title="Comments" />
    </View>
  );
}
