import { View } from "react-native";
import { TeamRow } from "@features/esport";
import { RowCard, Typography } from "@shared/components";
import { formatNumber, joinDetails } from "@shared/format";

export function StandingsTable({ standings }) {
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3 px-4">
        <Typography variant="overline" tone="textMuted">
          Team
        </Typography>
        <Typography variant="overline" tone="textMuted">
          Rounds +/−
        </Typography>
      </View>
      <RowCard>
        {standings.map(({ team, winCount, drawCount, lossCount, roundDifference }, index) => (
          <TeamRow
            key={team.id}
            team={team}
            position={index + 1}

            description={joinDetails(
              `${winCount} won`,
              drawCount > 0 && `${drawCount} drawn`,
              `${lossCount} lost`,
            )}
            trailing={
              <Typography variant="score" tone={roundDifference > 0 ? "textAccent" : "textMuted"}>
                {`${roundDifference > 0 ? "+" : ""}${formatNumber(roundDifference)}`}
              </Typography>
            }
          />
        ))}
      </RowCard>
    </>
  );
}
