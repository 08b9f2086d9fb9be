import { wallClock } from '@money-transfer/core/common/time';
import { datesIn } from './other-numbers';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const PART = new RegExp(String.raw`\d+|${MONTHS.join('|')}`, 'g');

/** A day and a month in either order, since banks write both 11/01 and 01/11. */
export type WrittenDay = number[];

/** `text` is plain. */
export const daysIn = (text: string): WrittenDay[] =>
  datesIn(text)
    .map((date) =>
      (date.match(PART) ?? [])
        .filter((part) => part.length < 4)
        .slice(0, 2)
        .map((part) => MONTHS.indexOf(part) + 1 || Number(part)),
    )
    .filter((parts) => parts.length === 2);

/** A message with no date may be of any day. */
export function mayBeOfDay(days: WrittenDay[], moment: Date): boolean {
  if (days.length === 0) return true;
  const clock = wallClock(moment);
  const [day, month] = [clock.getUTCDate(), clock.getUTCMonth() + 1];
  return days.some(([a, b]) => (a === day && b === month) || (a === month && b === day));
}
