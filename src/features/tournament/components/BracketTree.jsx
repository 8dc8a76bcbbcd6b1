import { View } from "react-native";
import { TileGrid, Typography } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { CompactNode } from "./CompactNode";
import { FinalNode, SemiFinalNode } from "./FeaturedNodes";

/** Up to three rounds, whose two halves lead from the top and the bottom to the final. */
export function BracketTree({ nodes, champion }) {
  const final = nodes.at(-1);
  const semiFinals = nodes.filter((node) => node.round === final.round - 1);
  const quarterFinals = nodes.filter((node) => node.round === final.round - 2);
  return (
    <View>
      {semiFinals[0] && (
        <BracketHalf semiFinal={semiFinals[0]} quarterFinals={quarterFinals.slice(0, 2)} />
      )}
      <FinalNode node={final} champion={champion} />
      {semiFinals[1] && (
        <BracketHalf isMirrored semiFinal={semiFinals[1]} quarterFinals={quarterFinals.slice(2)} />
      )}
    </View>
  );
}

function BracketHalf({ semiFinal, quarterFinals, isMirrored = false }) {
  const isLargeText = useIsLargeText();
  const forkShape = isMirrored
    ? "rounded-t-badge border-t-[1.5px]"
    : "rounded-b-badge border-b-[1.5px]";
  return (
    <View className={isMirrored ? "flex-col-reverse" : ""}>
      {quarterFinals.length > 0 && (
        <>
          <Typography
            role="heading"
            variant="overline"
            tone="textMuted"
            className={`text-center ${isMirrored ? "pt-2" : "pb-2"}`}
          >
            Quarter-finals
          </Typography>
          <TileGrid columnCount={2}>
            {quarterFinals.map((node) => (
              <CompactNode key={node.position} node={node} />
            ))}
          </TileGrid>
          {!isLargeText && (
            <View
              className={`h-3 w-1/2 self-center border-x-[1.5px] border-borderStrong ${forkShape}`}
            />
          )}
          <Connector />
        </>
      )}
      <View className={isLargeText ? "" : "w-[82%] min-w-72 self-center"}>
        <SemiFinalNode node={semiFinal} />
      </View>
      <Connector />
    </View>
  );
}

function Connector() {
  return <View className="h-3.5 w-[1.5px] self-center bg-borderStrong" />;
}
