import { View } from "react-native";
import { TeamCrest } from "@features/esport";
import { Card, LiveDot, Typography } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { buildNodePressHandler, listNodeScores } from "../services/bracketNodes";

export function CompactNode({ node }) {
  const [scoreA, scoreB] = listNodeScores(node);
  return (
    <Card className="grow" onPress={buildNodePressHandler(node)}>
      <NodeSlot node={node} side="a" team={node.teamA} score={scoreA} />
      <View className="h-px bg-borderSubtle" />
      <NodeSlot node={node} side="b" team={node.teamB} score={scoreB} />
    </Card>
  );
}

function NodeSlot({ node: { match, isBye }, side, team, score }) {
  const hasLost = match?.winner && match.winner !== side;
  const isDimmed = !team || hasLost || match?.status === "cancelled";
  const tone = isDimmed ? "textMuted" : "text";
  const placeholder = isBye && side === "b" ? "Bye" : "To be decided";
  return (
    <View className="min-h-9 grow flex-row items-center gap-2 px-2.5 py-1">
      {team ? (
        <TeamCrest team={team} size={22} />
      ) : (
        <View className="size-[22px] rounded-full border border-dashed border-borderStrong" />
      )}
      <Typography
        variant={isDimmed ? "footnote" : "label"}
        tone={tone}
        numberOfLines={useIsLargeText() ? 2 : 1}
        className="flex-1"
      >
        {team?.name ?? placeholder}
      </Typography>
      {match?.status === "live" && <LiveDot />}
      {score !== undefined && (
        <Typography variant="score" tone={tone}>
          {score}
        </Typography>
      )}
    </View>
  );
}
