import { formatScore, Scoreboard, TeamGlows } from "@features/esport";
import { Card, StatusBadge, Typography } from "@shared/components";
import { formatDateTime, formatDay, formatTime, joinDetails } from "@shared/format";
import { buildNodePressHandler, listNodeScores } from "../services/bracketNodes";
import { TrophyCard } from "./TrophyCard";

const buildUndecidedTeam = (id) => ({ id, name: "TBD", tag: "?", color: "slate" });

/** Returns undefined while the node waits for its start time. */
function formatNodeState(node) {
  if (node.match?.status === "postponed") return "Postponed";
  const scores = listNodeScores(node);
  return scores.length > 0 ? formatScore(...scores) : undefined;
}

export function SemiFinalNode({ node }) {
  const isLive = node.match?.status === "live";
  const teams = {
    teamA: node.teamA ?? buildUndecidedTeam("a"),
    teamB: node.teamB ?? buildUndecidedTeam("b"),
  };
  return (
    <Card className="px-2 py-3" onPress={buildNodePressHandler(node)}>
      {isLive && <TeamGlows match={teams} y="50%" radius={150} />}
      <Scoreboard match={teams} crestSize={40}>
        <Typography variant="overline" tone="textMuted">
          {node.stage}
        </Typography>
        <Typography variant="display">
          {formatNodeState(node) ?? formatTime(node.startsAt)}
        </Typography>
        {isLive ? (
          <StatusBadge variant="live" label="Live" />
        ) : (
          <Typography variant="metadata" tone="textMuted">
            {formatDay(node.startsAt)}
          </Typography>
        )}
      </Scoreboard>
    </Card>
  );
}

export function FinalNode({ node, champion }) {
  const { teamA, teamB, stage, bestOf, startsAt, match } = node;
  const onPress = buildNodePressHandler(node);
  if (champion) {
    return (
      <TrophyCard
        heading="Champion"
        title={champion.name}
        caption={`${teamA.name} ${formatNodeState(node)} ${teamB.name}`}
        onPress={onPress}
      />
    );
  }
  return (
    <TrophyCard
      heading={joinDetails(stage, match?.status === "live" ? "Live" : `Best of ${bestOf}`)}
      title={formatNodeState(node) ?? formatDateTime(startsAt)}
      caption={
        teamA || teamB
          ? `${teamA?.name ?? "TBD"} vs ${teamB?.name ?? "TBD"}`
          : "Finalists to be decided"
      }
      onPress={onPress}
    />
  );
}
