// Who runs out of data first, and how to say it.
import { after, DAY_MS, startOfWatDay, watDay } from '../../common/time';
import { formatDay } from '../../common/wat-format';
import type { SavedNumber } from '../api';
import { MIN_RENEWED_HOURS } from '../routines/schedule';
import type { NumberStatus } from './api';

/** For this long after a bundle has ended, its owner still heads the line. */
const OVERDUE_MS = 3 * DAY_MS;

export type DataStatus = NonNullable<NumberStatus['data']>;

/** The numbers that share a name, or one that has none. */
export interface Person {
  name?: string;
  /** The one that runs out first leads. */
  numbers: [NumberStatus, ...NumberStatus[]];
}

/** Nobody is chased to renew a bundle that was bought for a day. */
export const isCurrent = ({ endsAt, validityHours }: DataStatus, now: Date): boolean =>
  new Date(endsAt) > (validityHours < MIN_RENEWED_HOURS ? now : after(now, -OVERDUE_MS));

const daysUntil = (moment: string, now: Date): number =>
  (startOfWatDay(watDay(new Date(moment))).getTime() - startOfWatDay(watDay(now)).getTime()) /
  DAY_MS;

export const isRunningOut = (data: DataStatus, now: Date): boolean =>
  !data.pending && isCurrent(data, now) && daysUntil(data.endsAt, now) <= 1;

/** Those with a bundle come first, by its end. The rest keep the order that they are given in. */
export function peopleInOrder(saved: SavedNumber[], known: NumberStatus[], now: Date): Person[] {
  const names = new Map(saved.flatMap(({ phone, name }) => (name ? [[phone, name]] : [])));
  const statuses = new Map(known.map((status) => [status.phone, status]));
  const endMs = ({ data }: NumberStatus): number =>
    data && isCurrent(data, now) ? Date.parse(data.endsAt) : Number.MAX_SAFE_INTEGER;
  const numbers = [...new Set([...names.keys(), ...statuses.keys()])]
    .map((phone) => statuses.get(phone) ?? { phone, usual: [] })
    .sort((a, b) => endMs(a) - endMs(b));

  const people = new Map<string, Person>();
  for (const number of numbers) {
    const name = names.get(number.phone);
    const key = name ? `name ${name.toLowerCase()}` : number.phone;
    if (!people.get(key)?.numbers.push(number)) people.set(key, { name, numbers: [number] });
  }
  return [...people.values()];
}

/** Follows "data", as in "should end tomorrow". We know a bundle's time, and not what is left of it. */
export function describeEnd({ endsAt, pending }: DataStatus, now: Date): string {
  if (pending) return 'is on its way';
  const days = daysUntil(endsAt, now);
  const day = ['yesterday', 'today', 'tomorrow'][days + 1];
  // It ends a row's title, which wraps, so the date is held together.
  const date = `on ${formatDay(endsAt).replaceAll(' ', '\u00A0')}`;
  if (new Date(endsAt) <= now) return `ended ${day ?? date}`;
  return `should end ${day ?? (days < 7 ? `in ${days} days` : date)}`;
}
