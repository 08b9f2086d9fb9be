// Days are YYYY-MM-DD in West Africa Time, which is how the server reads them.
import { after, DAY_MS, watDay } from '@money-transfer/core/time';
import { formatDay } from '@money-transfer/core/wat-format';

export interface DayRange {
  from?: string;
  to?: string;
}

export const addDays = (day: string, count: number): string =>
  watDay(after(new Date(day), count * DAY_MS));

export const firstOfMonth = (day: string): string => `${day.slice(0, 8)}01`;

export function addMonths(firstDay: string, count: number): string {
  const date = new Date(firstDay);
  date.setUTCMonth(date.getUTCMonth() + count);
  return watDay(date);
}

export const daysOfMonth = (firstDay: string): string[] =>
  Array.from({ length: 31 }, (_, index) => addDays(firstDay, index)).filter(
    (day) => firstOfMonth(day) === firstDay,
  );

/** The first tap picks one day, and the second stretches it, in either direction. */
export function withDay({ from, to }: DayRange, day: string): DayRange {
  if (!from || from !== to) return { from: day, to: day };
  return day < from ? { from: day, to } : { from, to: day };
}

export function describeRange({ from, to }: DayRange): string {
  if (!from || !to) return 'Any date';
  return from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;
}
