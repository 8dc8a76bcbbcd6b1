import { formatCount, formatDate, joinDetails } from "@shared/format";

export function formatPercent(count, total) {
  return `${Math.round((100 * count) / total)}%`;
}

/** Returns such as "26 of 32 teams" before the start, and undefined for a tournament without sign-up. */
export function formatTeamCount({ status, teamCount, rules }) {
  if (!rules) return undefined;
  return status === "upcoming"
    ? `${teamCount} of ${rules.capacity} teams`
    : formatCount(teamCount, "team");
}

export function formatMembershipDates({ fromDate, toDate }) {
  return toDate
    ? `${formatDate(fromDate)} – ${formatDate(toDate)}`
    : `Since ${formatDate(fromDate)}`;
}

/** Returns the name of a team, clan, player or tournament. */
export function getRecordName(record) {
  return record.name ?? record.nickname ?? record.team.name;
}

export function describePlayer({ team, country }) {
  return joinDetails(team?.name ?? "No team", country);
}
