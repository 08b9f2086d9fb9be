// Days are YYYY-MM-DD in West Africa Time, which is how the server reads them.
import { formatDay } from '@money-transfer/core/common/wat-format';
import { add } from 'date-fns/add';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export interface DayRange {
  from?: string;
  to?: string;
}

const asDay = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

export const addDays = (day: string, days: number): string => asDay(add(parseISO(day), { days }));

export const addMonths = (day: string, months: number): string =>
  asDay(add(parseISO(day), { months }));

export const firstOfMonth = (day: string): string => `${day.slice(0, 8)}01`;

export const daysOfMonth = (firstDay: string): string[] =>
  Array.from({ length: getDaysInMonth(parseISO(firstDay)) }, (_, index) =>
    addDays(firstDay, index),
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
