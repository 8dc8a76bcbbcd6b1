import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatScore } from "@features/esport";
import { Typography } from "@shared/components";
import { formatDateTime, joinDetails } from "@shared/format";
import { useIsSmallPhone } from "@shared/hooks";
import { ArtworkCard } from "./ArtworkCard";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function formatCountdown(minuteCount) {
  if (minuteCount < 1.5 * MINUTES_PER_HOUR) return `${minuteCount} min`;
  if (minuteCount < 2 * MINUTES_PER_DAY) return `${Math.round(minuteCount / MINUTES_PER_HOUR)} h`;
  return `${Math.round(minuteCount / MINUTES_PER_DAY)} days`;
}

function describeProgress({ status, startsAt, score }, now) {
  if (score) return { heading: "Final score", headline: formatScore(score.scoreA, score.scoreB) };
  if (status === "cancelled") return { heading: "Called off", headline: "Cancelled", isText: true };
  const minuteCount = differenceInMinutes(startsAt, now, { roundingMethod: "ceil" });
  return minuteCount > 0
    ? { heading: "Starts in", headline: formatCountdown(minuteCount) }
    : { heading: "No result yet", headline: "Started", isText: true };
}

export function LobbyHero({ lobby, now }) {
  const { heading, headline, isText } = describeProgress(lobby, now);
  const isSmallPhone = useIsSmallPhone();
  return (
    <ArtworkCard lobby={lobby} artworkClassName={isSmallPhone ? "w-[36%]" : "w-[46%]"}>
      <Typography variant="overline" tone="textSecondary">
        {heading}
      </Typography>
      <Typography variant={isText ? "display" : "scoreLarge"} className="pb-4">
        {headline}
      </Typography>
      <Typography variant="bodyBold">{lobby.mapName || "Any map"}</Typography>
      <Typography variant="metadata" tone="textSecondary">
        {joinDetails(lobby.game, formatDateTime(lobby.startsAt))}
      </Typography>
    </ArtworkCard>
  );
}
