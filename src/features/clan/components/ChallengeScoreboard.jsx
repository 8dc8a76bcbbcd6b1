import { Scoreboard } from "@features/esport";
import { StatusBadge, Typography } from "@shared/components";
import { formatDay } from "@shared/format";
import { formatHeadline, STATUS_BADGES } from "../services/challengeText";

export function ChallengeScoreboard({ challenge, ...scoreboardProps }) {
  return (
    <Scoreboard match={challenge} {...scoreboardProps}>
      <StatusBadge {...STATUS_BADGES[challenge.status]} />
      <Typography variant="display">{formatHeadline(challenge)}</Typography>
      <Typography variant="metadata" tone="textSecondary" className="text-center">
        {`${formatDay(challenge.startsAt)}\nBest of ${challenge.bestOf}`}
      </Typography>
    </Scoreboard>
  );
}
