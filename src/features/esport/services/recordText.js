import { formatDate } from "@shared/format";

export function formatPercent(count, total) {
  return `${Math.round((100 * count) / total)}%`;
}

export function formatMembershipDates({ fromDate, toDate }) {
  return toDate
    ? `${formatDate(fromDate)} – ${formatDate(toDate)}`
    : `Since ${formatDate(fromDate)}`;
}
