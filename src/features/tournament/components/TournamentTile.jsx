import { getLocales } from "expo-localization";
import { View } from "react-native";
import { formatTeamCount } from "@features/esport";
import { Card, Typography } from "@shared/components";
import { joinDetails } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";

const monthFormat = new Intl.DateTimeFormat(getLocales()[0].languageTag, { month: "short" });

/** A tile for a horizontal list. */
export function TournamentTile({ tournament }) {
  const startDate = new Date(tournament.startsAt);
  const lineCount = useIsLargeText() ? 2 : 1;
  return (
    <Card
      className="min-h-[58px] min-w-[216px] max-w-[280px] flex-row"
      onPress={() => openScreen("Tournament", { tournamentId: tournament.id })}
    >
      <View className="min-w-[54px] items-center justify-center bg-goldTint px-2">
        <Typography variant="overline" tone="gold">
          {monthFormat.format(startDate)}
        </Typography>
        <Typography variant="headline">{startDate.getDate()}</Typography>
      </View>
      <View className="shrink justify-center px-3 py-2">
        <Typography variant="bodyBold" numberOfLines={lineCount}>
          {tournament.name}
        </Typography>
        <Typography variant="metadata" tone="textMuted" numberOfLines={lineCount}>
          {joinDetails(tournament.game, formatTeamCount(tournament) ?? tournament.location)}
        </Typography>
      </View>
    </Card>
  );
}
