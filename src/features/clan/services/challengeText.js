import { summarizeMatch } from "@features/esport";
import { formatDateTime, formatTime } from "@shared/format";
/** @import { ClanChallenge } from "@shared/http/schema" */

/** StatusBadge props by the status of a challenge. */
export const STATUS_BADGES = {
  pending: { label: "Challenge", variant: "gold" },
  expired: { label: "Expired", variant: "neutral" },
  declined: { label: "Declined", variant: "neutral" },
  accepted: { label: "Scheduled", variant: "accent" },
  reported: { label: "To confirm", variant: "gold" },
  unanswered: { label: "Unanswered", variant: "danger" },
  disputed: { label: "Disputed", variant: "danger" },
  finished: { label: "Finished", variant: "neutral" },
  cancelled: { label: "Cancelled", variant: "neutral" },
};

const OPPOSITE_SIDES = { a: "b", b: "a" };

/**
 * Returns the match with the reported result while that awaits an answer or a ruling, and else as it is stored.
 *
 * @param {ClanChallenge} challenge
 */
export function buildShownMatch({ status, match, report }) {
  if (!["reported", "unanswered", "disputed"].includes(status)) {
    return match;
  }
  const { result, scoreA, scoreB } = report;
  return { ...match, ...result, scoreA, scoreB, winner: OPPOSITE_SIDES[result.forfeitedBy] };
}

/** Returns the score, or the start time of a challenge without one. */
export function formatHeadline(challenge) {
  const match = buildShownMatch(challenge);
  return match?.status === "finished"
    ? summarizeMatch(match).headline
    : formatTime(challenge.startsAt);
}

/** @param {ClanChallenge} challenge */
export function describeStatus({ status, teamA, teamB, report }) {
  const [reporter, responder] = report?.side === "b" ? [teamB, teamA] : [teamA, teamB];
  const claim = `${reporter.name} reported ${report?.result.status === "cancelled" ? "that the match wasn’t played" : "this result"}.`;
  switch (status) {
    case "pending":
      return `${teamA.name} challenged ${teamB.name}, whose captain can accept until the start.`;
    case "expired":
      return `${teamB.name} didn’t answer before the start.`;
    case "declined":
      return `${teamB.name} declined this challenge.`;
    case "accepted":
      return "The match is on. Afterwards, either captain reports the result with a screenshot.";
    case "reported":
      return `${claim} Without an answer from ${responder.name} by ${formatDateTime(report.answerDueAt)}, it goes to the moderators.`;
    case "unanswered":
      return `${claim} ${responder.name} didn’t answer in 48 hours, so a moderator will decide.`;
    case "disputed":
      return `${claim} ${responder.name} disputed it, so a moderator will decide.`;
    case "finished":
      return "This result is final.";
    default:
      return "This match was called off.";
  }
}
