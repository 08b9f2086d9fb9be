// Dates as people read them, always in West Africa Time, wherever the phone or server may be.
import { DAY_MS, HOUR_MS, MINUTE_MS, wallClock } from './time';
import { countOf } from './words';

type Moment = Date | string | number;

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const twoDigits = (count: number): string => String(count).padStart(2, '0');

/** "6 Jan 2027". */
export function formatDay(moment: Moment): string {
  const clock = wallClock(moment);
  return `${clock.getUTCDate()} ${MONTHS[clock.getUTCMonth()]} ${clock.getUTCFullYear()}`;
}

/** "7:05 am", or "7:05:09 am" with seconds. */
export function formatClock(moment: Moment, { seconds = false } = {}): string {
  const clock = wallClock(moment);
  const hours = clock.getUTCHours();
  const parts = [hours % 12 || 12, twoDigits(clock.getUTCMinutes())];
  if (seconds) parts.push(twoDigits(clock.getUTCSeconds()));
  return `${parts.join(':')} ${hours < 12 ? 'am' : 'pm'}`;
}

/** "6 Jan 2027, 7:05 am". */
export const formatMoment = (moment: Moment): string =>
  `${formatDay(moment)}, ${formatClock(moment)}`;

/** "just now", "3 minutes ago", "2 hours ago" or "4 days ago". */
export function formatAgo(moment: Moment, now: Moment): string {
  const ageMs = new Date(now).getTime() - new Date(moment).getTime();
  const units = Object.entries({ day: DAY_MS, hour: HOUR_MS, minute: MINUTE_MS });
  const [unit, unitMs] = units.find(([, lengthMs]) => ageMs >= lengthMs) ?? [];
  return unit && unitMs ? `${countOf(Math.floor(ageMs / unitMs), unit)} ago` : 'just now';
}
