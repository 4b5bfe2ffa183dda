// Functions take an ISO timestamp or a `yyyy-MM-dd` date, and use the phone's time zone.
// A date with no time is the same calendar day in every zone.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './format';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;

/** The `yyyy-MM-dd` form that due dates are stored in. */
export function toIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Calendar days from today; negative in the past. */
export function countDaysUntil(isoValue: string, now = new Date()): number {
  return differenceInCalendarDays(parseISO(isoValue), now);
}

/** `09:12`. */
function formatTime(isoValue: string): string {
  return format(parseISO(isoValue), 'HH:mm');
}

/** `6 Jan`, with the year when it is not the current one. */
export function formatDate(isoValue: string, now = new Date()): string {
  const date = parseISO(isoValue);
  return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

/** `today`, `yesterday`, `tomorrow` or `6 Jan`. */
export function formatDay(isoValue: string, now = new Date()): string {
  const dayCount = countDaysUntil(isoValue, now);
  return ['yesterday', 'today', 'tomorrow'][dayCount + 1] ?? formatDate(isoValue, now);
}

/** `Today, 09:12` or `6 Jan, 09:12`. */
export function formatDateTime(isoValue: string, now = new Date()): string {
  const day = formatDay(isoValue, now);
  return `${day.charAt(0).toUpperCase()}${day.slice(1)}, ${formatTime(isoValue)}`;
}

/** The shortest form for a thread: `08:40` today, `Fri` within a week, otherwise `6 Jan`. */
export function formatShortTimestamp(isoValue: string, now = new Date()): string {
  const ageInDays = -countDaysUntil(isoValue, now);
  if (ageInDays <= 0) return formatTime(isoValue);
  return ageInDays < DAYS_PER_WEEK ? format(parseISO(isoValue), 'EEE') : formatDate(isoValue, now);
}

/** `just now`, `5 minutes ago`, `2 hours ago`, then as `formatDay`. */
export function formatTimeAgo(isoValue: string, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, parseISO(isoValue));
  if (minuteCount < 1) return 'just now';
  if (minuteCount < MINUTES_PER_HOUR) return `${formatCount(minuteCount, 'minute')} ago`;
  if (minuteCount >= MINUTES_PER_DAY) return formatDay(isoValue, now);
  return `${formatCount(Math.floor(minuteCount / MINUTES_PER_HOUR), 'hour')} ago`;
}
