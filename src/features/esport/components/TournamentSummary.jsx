import Trophy from "lucide-react-native/icons/trophy";
import { View } from "react-native";
import { CoverImage, StatusBadge, Typography } from "@shared/components";
import { formatDate, joinDetails } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { useIsNarrowPane } from "../hooks/useIsNarrowPane";
import { BRACKET_FORMAT_LABELS, TOURNAMENT_STATUS_LABELS } from "../services/options";
import { formatTeamCount } from "../services/recordText";

const BADGE_VARIANTS = { upcoming: "accent", live: "live", finished: "neutral" };

export function TournamentSummary({ tournament, titleVariant, className }) {
  const { name, game, status, format, location, startsAt, coverUrl, rules } = tournament;
  const coverWidth = useIsNarrowPane() ? "w-[76px]" : "w-28";
  return (
    <View className={`gap-3 ${useIsLargeText() ? "" : "flex-row items-center"} ${className}`}>
      <CoverImage
        uri={coverUrl}
        icon={Trophy}
        className={`h-[76px] rounded-control ${coverWidth}`}
      />
      <View className="shrink gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Typography variant={titleVariant} className="shrink">
            {name}
          </Typography>
          <StatusBadge variant={BADGE_VARIANTS[status]} label={TOURNAMENT_STATUS_LABELS[status]} />
        </View>
        <Typography variant="footnote" tone="textSecondary">
          {joinDetails(formatDate(startsAt), game, location)}
        </Typography>
        <Typography variant="footnote" tone="textSecondary">
          {rules
            ? joinDetails(formatTeamCount(tournament), BRACKET_FORMAT_LABELS[rules.format])
            : format}
        </Typography>
      </View>
    </View>
  );
}
