import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isTomorrow } from "date-fns/isTomorrow";
import { isYesterday } from "date-fns/isYesterday";
import { parseISO } from "date-fns/parseISO";
import { getCalendars, getLocales } from "expo-localization";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const locale = getLocales()[0].languageTag;
const numberFormat = new Intl.NumberFormat(locale);
const dayFormat = new Intl.DateTimeFormat(locale, { day: "numeric", month: "short" });
const dayAndYearFormat = new Intl.DateTimeFormat(locale, {
  day: "numeric",
  month: "short",
  year: "numeric",
});
const monthFormat = new Intl.DateTimeFormat(locale, { month: "long", year: "numeric" });
const timeFormat = new Intl.DateTimeFormat(locale, {
  hour: "2-digit",
  minute: "2-digit",
  hourCycle: getCalendars()[0].uses24hourClock === false ? "h12" : "h23",
});

/** parseISO reads a date without a time in the local time zone; the Date constructor reads it as UTC. */
function parseDate(value) {
  return typeof value === "string" ? parseISO(value) : new Date(value);
}

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Returns such as "1 post" or "1,240 posts". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns such as "20:15". */
export function formatTime(value) {
  return timeFormat.format(parseDate(value));
}

/** Returns such as "3 Jan", with the year when it is not the current one. */
export function formatDate(value) {
  const date = parseDate(value);
  return (isThisYear(date) ? dayFormat : dayAndYearFormat).format(date);
}

/** Returns such as "January 2027". value may also be a month, as in "2027-01". */
export function formatMonth(value) {
  return monthFormat.format(parseDate(value));
}

/** Returns "Yesterday", "Today", "Tomorrow" or the date. */
export function formatDay(value) {
  const date = parseDate(value);
  if (isToday(date)) return "Today";
  if (isYesterday(date)) return "Yesterday";
  if (isTomorrow(date)) return "Tomorrow";
  return formatDate(date);
}

/** Returns such as "Yesterday, 23:12". */
export function formatDateTime(value) {
  return `${formatDay(value)}, ${formatTime(value)}`;
}

/** Returns the time since value, such as "12 min" or "3 h", and the date after a week. */
export function formatAge(value) {
  const minuteCount = differenceInMinutes(new Date(), parseDate(value));
  if (minuteCount < 1) return "now";
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min`;
  if (minuteCount < MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`;
  if (minuteCount < MINUTES_PER_WEEK) return `${Math.floor(minuteCount / MINUTES_PER_DAY)} d`;
  return formatDate(value);
}

/** formatAge as a phrase: "just now", "3 h ago", and the date after a week. */
export function formatTimeAgo(value) {
  const minuteCount = differenceInMinutes(new Date(), parseDate(value));
  if (minuteCount < 1) return "just now";
  return minuteCount < MINUTES_PER_WEEK ? `${formatAge(value)} ago` : formatDate(value);
}

/** Joins the parts that are present with middle dots. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}

/** Counts code points, as the server's limits do. */
export function countCharacters(text) {
  return Array.from(text).length;
}
