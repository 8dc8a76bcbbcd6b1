import { View } from "react-native";
import { TileGrid, Typography } from "@shared/components";
import { formatDateTime } from "@shared/format";
import { groupNodes } from "../services/bracketPages";
import { CompactNode } from "./CompactNode";
import { FinalNode } from "./FeaturedNodes";

/** Each round as a grid of its matches. Teams with a bye are named under the first round. */
export function BracketRounds({ nodes, champion }) {
  const byeTeamNames = nodes
    .filter((node) => node.isBye && node.section === "upper")
    .map((node) => node.teamA.name);
  const rounds = groupNodes(
    nodes.filter((node) => !node.isBye),
    (node) => node.stage,
  );
  return rounds.map(({ label, nodes: roundNodes }, index) =>
    roundNodes[0].section === "final" ? (
      <FinalNode
        key={label}
        node={roundNodes[0]}
        champion={index === rounds.length - 1 ? champion : undefined}
      />
    ) : (
      <Round key={label} nodes={roundNodes} byeTeamNames={index === 0 ? byeTeamNames : []} />
    ),
  );
}

function Round({ nodes, byeTeamNames }) {
  return (
    <View className="gap-2 pb-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography role="heading" variant="overline" tone="textMuted">
          {nodes[0].stage}
        </Typography>
        <Typography variant="metadata" tone="textMuted">
          {formatDateTime(nodes[0].startsAt)}
        </Typography>
      </View>
      <TileGrid columnCount={Math.min(nodes.length, 2)}>
        {nodes.map((node) => (
          <CompactNode key={node.position} node={node} />
        ))}
      </TileGrid>
      {byeTeamNames.length > 0 && (
        <Typography variant="metadata" tone="textMuted">
          Through with a bye: {byeTeamNames.join(", ")}
        </Typography>
      )}
    </View>
  );
}
